const FACING_WITHIN = 3;
/** Wider, so that a trembling hand at the edge does not pulse again and again. */
const STILL_FACING_WITHIN = 5;

export type Aim = 'facing' | 'left' | 'right';

/** The same direction, from 0 up to 360. */
export const onCircle = (degrees: number) => ((degrees % 360) + 360) % 360;

/** The shorter turn from one direction to another: clockwise is positive. */
export const turnBetween = (from: number, to: number) => onCircle(to - from + 180) - 180;

/** Which way to turn, given the answer for the heading before. */
export function aimAt(bearing: number, heading: number, before?: Aim): Aim {
  const turn = turnBetween(heading, bearing);
  const size = Math.abs(turn);
  if (size <= (before === 'facing' ? STILL_FACING_WITHIN : FACING_WITHIN)) return 'facing';
  // With the Qibla straight behind either way will do, so the advice does not flicker.
  if (size > 180 - STILL_FACING_WITHIN && before && before !== 'facing') return before;
  return turn > 0 ? 'right' : 'left';
}

/** For display: 359.7° reads 0°. */
export const wholeDegrees = (degrees: number) => onCircle(Math.round(degrees));
