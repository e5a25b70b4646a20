// A spread of the core's answers, which must be the same on every JavaScript engine.
import * as v from 'valibot';
import { otherTimes } from '@/src/core/application/times/otherTimes';
import { addDays, isSupportedDate } from '@/src/core/domain/calendar/civilDate';
import { hijriOf } from '@/src/core/domain/calendar/hijri';
import { matchMosque } from '@/src/core/domain/mosque/matchMosque';
import { parseTypedTime } from '@/src/core/domain/mosque/typedTime';
import {
  calculationSchema,
  HIGH_LAT_RULES,
  POLAR_RULES,
} from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { METHOD_IDS } from '@/src/core/domain/times/methods';
import { perTime, TIME_NAMES } from '@/src/core/domain/times/names';
import {
  CASABLANCA,
  clockAt,
  LONDON,
  MAKKAH,
  REYKJAVIK,
  settings,
  siteAt,
  TROMSO,
} from '@/tests/support/sites';

const SITES = [
  CASABLANCA,
  LONDON,
  MAKKAH,
  REYKJAVIK,
  TROMSO,
  siteAt(-13.83, -171.77, 'Pacific/Apia'),
  siteAt(-90, 0),
];

export function sample() {
  const days = Array.from({ length: 2000 }, (_, index) => {
    const date = addDays('2000-01-01', index * 14);
    const site = SITES[index % SITES.length];
    const calculation = settings({
      method: METHOD_IDS[index % METHOD_IDS.length],
      asr: index % 4 ? 'standard' : 'hanafi',
      highLatRule: HIGH_LAT_RULES[index % 3],
      polarRule: POLAR_RULES[index % 2],
      limitShortNights: index % 5 === 0,
      adjustments: index % 11 ? {} : { fajr: -30, dhuhr: 30, isha: 30 },
    });
    const day = computeDay(date, site, calculation);
    return [
      hijriOf(date, 1),
      otherTimes(date, site, calculation).lastThird,
      TIME_NAMES.map((name) => [
        day[name].exact,
        day[name].basis.kind,
        clockAt(day[name].at, site),
      ]),
    ];
  });
  const typed = ['٦:٢٦', '08.03', '12h09', '146', '4:05 p.m.', '17:42'];
  const times = perTime((_, index) => parseTypedTime(typed[index]));
  return JSON.stringify({
    days,
    match: matchMosque([{ date: '2026-01-01', times }], LONDON, settings()),
    dates: ['2027-02-29', '2028-02-29', '2027-00-10'].map(isSupportedDate),
    valid: [0, 31].map((isha) => v.is(calculationSchema, settings({ adjustments: { isha } }))),
  });
}
