import type { TimeName } from '../../domain/times/names';
import type { Basis, PrayerTime } from '../../domain/times/prayerDay';

export type Origin = 'dawn' | 'sunrise' | 'noon' | 'shadow' | 'sunset' | 'dusk' | 'maghrib';

export interface Shift {
  cause: 'basis' | 'margin' | 'rounding' | 'held' | 'adjustment';
  seconds: number;
}

function originOf(name: TimeName, { kind }: Basis): Origin {
  const morning = name === 'fajr' || name === 'sunrise';
  if (kind === 'angle') return morning ? 'dawn' : 'dusk';
  if (kind === 'noon' || kind === 'lowSun') return 'noon';
  if (kind === 'shadow') return 'shadow';
  if (kind === 'interval') return 'maghrib';
  return morning ? 'sunrise' : 'sunset';
}

/** A time as a sum: `start` and the shifts come to exactly the time shown. */
export function derivation(name: TimeName, time: PrayerTime) {
  const { basis } = time;
  const counted = 'from' in basis ? basis : { from: basis.instant, seconds: 0 };
  const shifts: Shift[] = [
    { cause: 'basis', seconds: counted.seconds },
    { cause: 'margin', seconds: time.marginSeconds },
    { cause: 'rounding', seconds: time.roundingSeconds },
    { cause: 'held', seconds: time.heldMinutes * 60 },
    { cause: 'adjustment', seconds: time.adjustmentApplied * 60 },
  ];
  return {
    origin: originOf(name, basis),
    start: counted.from,
    shifts: shifts.filter(({ seconds }) => seconds),
  };
}
