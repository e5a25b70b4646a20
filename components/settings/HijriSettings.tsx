import { memo } from 'react';

import { hijriDateText } from '@/components/times/wording';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { useCalculationChange } from '@/hooks/useCalculationChange';
import { signedText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';
import { hijriOf } from '@/src/core/domain/calendar/hijri';
import { RANGES } from '@/src/core/domain/times/calculation';

interface Props {
  offset: number;
  today?: CivilDate;
}

export const HijriSettings = memo(function HijriSettings({ offset, today }: Props) {
  const t = useT();
  const language = useLanguage();
  const change = useCalculationChange();
  return (
    <Section icon="calendar" title={t('settings.hijri.title')} note={t('settings.hijri.note')}>
      <Card rows>
        <Stepper
          title={t('settings.hijri.shift')}
          detail={today && hijriDateText(hijriOf(today, offset), t)}
          value={offset}
          text={signedText(offset, language)}
          {...RANGES.hijriOffset}
          onChange={(hijriOffset) => change({ hijriOffset })}
        />
      </Card>
    </Section>
  );
});
