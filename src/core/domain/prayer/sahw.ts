import { stepOf, type PrayerAction, type Step } from './steps';

type SahwStatus = 'possible' | 'added' | 'tooLate';

const SAHW: PrayerAction[] = [
  'toSujood',
  'sahw',
  'toSitting',
  'jalsa',
  'toSujood',
  'secondSahw',
  'toSitting',
];

/** The first tasleem of the prayer under way. A separated Witr holds two prayers. */
const tasleemAt = (steps: readonly Step[], index: number) =>
  steps.findIndex((step, i) => i >= index && step.action === 'tasleemLeft') - 1;

/** Whether sujood sahw can be added at this step. One pair makes up for any number of slips. */
export function sahwStatus(steps: readonly Step[], index: number): SahwStatus {
  const tasleem = tasleemAt(steps, index);
  if (steps[tasleem - SAHW.length + 1]?.action === 'sahw') return 'added';
  return index <= tasleem ? 'possible' : 'tooLate';
}

/** The steps with sujood sahw before the coming tasleem, or the same array where it can't be. */
export function withSahw(steps: readonly Step[], index: number): readonly Step[] {
  if (sahwStatus(steps, index) !== 'possible') return steps;
  const tasleem = tasleemAt(steps, index);
  const added = SAHW.map((action) => stepOf(action, steps[tasleem]?.rakah));
  return [...steps.slice(0, tasleem), ...added, ...steps.slice(tasleem)];
}
