// Keeps times in order. Both steps change the times that they are given: those of consecutive days
// in one list, `perDay` of them from each Fajr to its Isha.
import { MINUTE } from '../calendar/civilDate';
import type { PrayerTime } from './prayerDay';

/** The whole minutes by which a time can near the next. Only Isha may meet it, the next Fajr. */
function roomAfter(times: PrayerTime[], perDay: number, index: number): number {
  if (index < 0 || index + 1 >= times.length) return Infinity;
  return (times[index + 1]!.at - times[index]!.at) / MINUTE - ((index + 1) % perDay ? 1 : 0);
}

function move(time: PrayerTime, minutes: number) {
  time.at += minutes * MINUTE;
  time.exact += minutes * MINUTE;
}

/** Holds back a time that margins, rounding or a polar rule would carry past the next. */
export function holdInOrder(times: PrayerTime[], perDay: number) {
  for (let index = times.length - 2; index >= 0; index--) {
    const room = roomAfter(times, perDay, index);
    if (room >= 0) continue;
    const time = times[index]!;
    time.heldMinutes = room;
    time.estimated = true;
    move(time, room);
  }
}

/**
 * Gives each time as much of its adjustment as the order allows. Delays go first, so where two
 * adjustments compete, the one that would bring a prayer early gives way.
 */
export function applyAdjustments(times: PrayerTime[], perDay: number) {
  for (let index = times.length - 1; index >= 0; index--) {
    const time = times[index]!;
    if (time.adjustmentAsked <= 0) continue;
    time.adjustmentApplied = Math.min(time.adjustmentAsked, roomAfter(times, perDay, index));
    move(time, time.adjustmentApplied);
  }
  for (let index = 0; index < times.length; index++) {
    const time = times[index]!;
    if (time.adjustmentAsked >= 0) continue;
    const room = roomAfter(times, perDay, index - 1);
    time.adjustmentApplied = room && Math.max(time.adjustmentAsked, -room);
    move(time, time.adjustmentApplied);
  }
}
