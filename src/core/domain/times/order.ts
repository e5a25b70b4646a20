// Keeps the times of consecutive days in order. Both steps change the times that they are given.
import { MINUTE } from '../calendar/civilDate';
import type { AsrConvention } from './methods';
import type { PrayerDay, PrayerTime } from './prayerDay';

const TIMES_A_DAY = 7;

/** A day's times in order. Both Asrs take part, so that choosing one moves no other time. */
export const inSequence = (day: PrayerDay, asr: AsrConvention): PrayerTime[] =>
  asr === 'hanafi'
    ? [day.fajr, day.sunrise, day.dhuhr, day.otherAsr, day.asr, day.maghrib, day.isha]
    : [day.fajr, day.sunrise, day.dhuhr, day.asr, day.otherAsr, day.maghrib, day.isha];

/** The whole minutes by which a time can near the next. Only Isha may meet it, the next Fajr. */
function roomAfter(times: PrayerTime[], index: number): number {
  const next = times[index + 1];
  const time = times[index];
  if (!next || !time) return Infinity;
  return (next.at - time.at) / MINUTE - ((index + 1) % TIMES_A_DAY === 0 ? 0 : 1);
}

function move(time: PrayerTime, minutes: number) {
  time.at += minutes * MINUTE;
  time.exact += minutes * MINUTE;
}

/** Holds back a time that margins, rounding or a polar rule would carry past the next. */
export function holdInOrder(times: PrayerTime[]) {
  for (let index = times.length - 2; index >= 0; index--) {
    const room = roomAfter(times, index);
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
export function applyAdjustments(times: PrayerTime[]) {
  for (let index = times.length - 1; index >= 0; index--) {
    const time = times[index]!;
    if (time.adjustmentAsked <= 0) continue;
    time.adjustmentApplied = Math.min(time.adjustmentAsked, roomAfter(times, index));
    move(time, time.adjustmentApplied);
  }
  for (let index = 0; index < times.length; index++) {
    const time = times[index]!;
    if (time.adjustmentAsked >= 0) continue;
    time.adjustmentApplied = Math.max(time.adjustmentAsked, 0 - roomAfter(times, index - 1));
    move(time, time.adjustmentApplied);
  }
}
