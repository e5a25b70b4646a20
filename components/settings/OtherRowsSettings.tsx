import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { OTHER_TIME_NAMES } from '@/src/core/application/times/otherTimes';
import { otherRowsRecord } from '@/src/core/application/times/todayRecords';

export const OtherRowsSettings = memo(function OtherRowsSettings() {
  const t = useT();
  const [shown, setShown] = useRecord(otherRowsRecord);
  return (
    <Section icon="list" title={t('settings.otherRows.title')}>
      <Card rows>
        {OTHER_TIME_NAMES.map((name) => (
          <Toggle
            key={name}
            title={t(`today.other.${name}`)}
            detail={t(`settings.otherRows.${name}`)}
            value={shown.includes(name)}
            onChange={(on) =>
              setShown(on ? [...shown, name] : shown.filter((other) => other !== name))
            }
          />
        ))}
      </Card>
    </Section>
  );
});
