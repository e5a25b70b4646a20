import { useState } from 'react';

import { AlertText } from '@/components/ui/AlertText';
import { Stepper } from '@/components/ui/Stepper';
import { useRecord } from '@/hooks/useRecord';
import { signedText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { adjustmentClash } from '@/src/core/application/times/effects';
import { RANGES, type Calculation } from '@/src/core/domain/times/calculation';
import type { TimeName } from '@/src/core/domain/times/names';

/** Changes one time's minutes, and refuses a step that would put today's times out of order. */
export function AdjustmentStepper({ name, title }: { name: TimeName; title: string }) {
  const t = useT();
  const language = useLanguage();
  const times = usePrayerTimes();
  const [calculation, setCalculation] = useRecord(calculationRecord);
  const [refusal, setRefusal] = useState<{ under: Calculation; other: TimeName }>();
  const minutes = calculation.adjustments[name];

  function change(value: number) {
    const other = times && adjustmentClash(name, value, times.today, times.site, calculation);
    if (other) setRefusal({ under: calculation, other });
    else
      setCalculation({
        ...calculation,
        adjustments: { ...calculation.adjustments, [name]: value },
      });
  }

  return (
    <>
      <Stepper
        title={title}
        value={minutes}
        text={t('common.minutes', { value: signedText(minutes, language) })}
        {...RANGES.adjustment}
        onChange={change}
      />
      {refusal?.under === calculation && (
        <AlertText className="px-4 pb-3">
          {t('settings.adjustments.clash', {
            name: t(`common.times.${name}`),
            other: t(`common.times.${refusal.other}`),
          })}
        </AlertText>
      )}
    </>
  );
}
