import { memo, useState } from 'react';

import { AlertText } from '@/components/ui/AlertText';
import { Stepper } from '@/components/ui/Stepper';
import { useRecordPart } from '@/hooks/useRecord';
import { signedText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/StoreProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { adjustmentClash } from '@/src/core/application/times/effects';
import { RANGES, type Calculation } from '@/src/core/domain/times/calculation';
import type { TimeName } from '@/src/core/domain/times/names';

/** The day whose order a step must keep. There is none without a place. */
export type AdjustedDay = Partial<Pick<PlaceTimes, 'today' | 'site'>>;

interface Props extends AdjustedDay {
  name: TimeName;
  title: string;
}

/** Changes one time's minutes, and refuses a step that would put today's times out of order. */
export const AdjustmentStepper = memo(function AdjustmentStepper({
  name,
  title,
  today,
  site,
}: Props) {
  const t = useT();
  const language = useLanguage();
  const store = useStore();
  const [refusal, setRefusal] = useState<{ under: Calculation; other: TimeName }>();
  const minutes = useRecordPart(calculationRecord, ({ adjustments }) => adjustments[name]);
  const refusalHolds = useRecordPart(calculationRecord, (current) => current === refusal?.under);

  function change(value: number) {
    const calculation = store.get(calculationRecord);
    const other = today && site && adjustmentClash(name, value, today, site, calculation);
    if (other) setRefusal({ under: calculation, other });
    else
      store.update(calculationRecord, {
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
      {refusal && refusalHolds && (
        <AlertText className="px-4 pb-3">
          {t('settings.adjustments.clash', {
            name: t(`common.times.${name}`),
            other: t(`common.times.${refusal.other}`),
          })}
        </AlertText>
      )}
    </>
  );
});
