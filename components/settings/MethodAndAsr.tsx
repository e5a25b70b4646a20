import { MethodPicker } from '@/components/times/MethodPicker';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Section } from '@/components/ui/Section';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useT } from '@/providers/LanguageProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import type { Calculation } from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { ASR_CONVENTIONS } from '@/src/core/domain/times/methods';

import { CustomAngles } from './CustomAngles';

interface Props {
  calculation: Calculation;
  onChange(calculation: Calculation): void;
}

/** The two choices that onboarding and Settings share, in plain words. */
export function MethodAndAsr({ calculation, onChange }: Props) {
  const t = useT();
  const clockText = useClockFormat();
  const times = usePrayerTimes();

  const asrOptions = ASR_CONVENTIONS.map((asr) => {
    const at =
      times &&
      clockText(computeDay(times.today, times.site, { ...calculation, asr }).asr.at, times.zone);
    return {
      value: asr,
      label: [t(`common.asr.${asr}`), at].filter(Boolean).join(' · '),
      detail: t(`settings.asr.${asr}`),
    };
  });

  return (
    <>
      <Section icon="sunrise" title={t('settings.method.title')} note={t('settings.method.note')}>
        <Card rows>
          <MethodPicker
            calculation={calculation}
            onChange={(method) => onChange({ ...calculation, method })}
          />
        </Card>
        {calculation.method === 'Custom' && (
          <CustomAngles
            custom={calculation.custom}
            onChange={(custom) => onChange({ ...calculation, custom })}
          />
        )}
      </Section>
      <Section icon="clock" title={t('settings.asr.title')} note={t('settings.asr.note')}>
        <Choice
          label={t('settings.asr.title')}
          options={asrOptions}
          value={calculation.asr}
          onChange={(asr) => onChange({ ...calculation, asr })}
        />
      </Section>
    </>
  );
}
