import { useRecord } from '@/hooks/useRecord';
import { mosqueRecord } from '@/src/core/application/mosque/mosqueRecord';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import type { Calculation } from '@/src/core/domain/times/calculation';

/** Applies a match, and undoes it for as long as no setting has changed since. */
export function useAppliedMatch() {
  const [settings, setSettings] = useRecord(calculationRecord);
  const [{ applied }, updateMosque] = useRecord(mosqueRecord);
  const inForce = (calculation: Calculation) =>
    JSON.stringify(calculation) === JSON.stringify(settings);

  const switchTo = (calculation: Calculation, undoable: typeof applied) => {
    setSettings(calculation);
    updateMosque((mosque) => ({ ...mosque, applied: undoable }));
  };
  return {
    inForce,
    apply: (after: Calculation) => switchTo(after, { before: settings, after }),
    undo: applied && inForce(applied.after) ? () => switchTo(applied.before, null) : undefined,
  };
}
