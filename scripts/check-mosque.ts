// Measures "Match my mosque" against printed timetables, which are not part of this repository:
//   npx tsx scripts/check-mosque.ts <folder with timetables/ and mosque/>
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@/src/core/domain/calendar/civilDate';
import { findZone } from '@/src/core/domain/calendar/zones';
import { largest } from '@/src/core/domain/mosque/fit';
import { matchMosque } from '@/src/core/domain/mosque/matchMosque';
import { instantOfTyped, parseTypedTime } from '@/src/core/domain/mosque/typedTime';
import { type Calculation, DEFAULT_CALCULATION } from '@/src/core/domain/times/calculation';
import { computeDay, type Site } from '@/src/core/domain/times/computeDay';
import { perTime, TIME_NAMES, type TimeName } from '@/src/core/domain/times/names';

const NEAR_MINUTES = 2;
const NEEDED_SHARE = 0.95;

type PrintedDay = { date: string } & Record<TimeName, string>;
type TableFile = Omit<Site, 'zone'> & { timezone: string; days: PrintedDay[] };
type Table = ReturnType<typeof readTables>[number];

function typed(text: string) {
  const time = parseTypedTime(text);
  if (typeof time === 'string') throw new Error(`'${text}' is ${time}`);
  return time;
}

function readTables(folder: string) {
  return readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .map((name) => {
      const file = JSON.parse(readFileSync(join(folder, name), 'utf8')) as TableFile;
      return {
        name,
        site: { ...file, elevation: file.elevation ?? 0, zone: findZone(file.timezone)! },
        days: file.days.map((day) => ({
          date: day.date,
          times: perTime((time) => typed(day[time])),
        })),
      };
    });
}

/** Minutes by which the app is later than the table, for each time of some of its days. */
const errorsOn = (days: Table['days'], site: Site, calculation: Calculation) =>
  days.flatMap(({ date, times }) => {
    const day = computeDay(date, site, calculation);
    return TIME_NAMES.map((name) => {
      const { at } = day[name];
      return (at - instantOfTyped(times[name], date, site.zone, at)) / MINUTE;
    });
  });

const shareNear = (errors: number[]) =>
  errors.filter((error) => Math.abs(error) <= NEAR_MINUTES).length / errors.length;
const percent = (share: number) => `${(share * 100).toFixed(1).padStart(5)}%`;

/** One match from the first printed day of each month, each scored on the whole table. */
function oneDayHolds({ name, site, days }: Table): boolean {
  const shares = days
    .filter(({ date }, index) => date.slice(0, 7) !== days[index - 1]?.date.slice(0, 7))
    .map((day) => {
      const match = matchMosque([day], site, DEFAULT_CALCULATION);
      const usable = match.outcome === 'matched' && !match.congregation;
      return usable ? shareNear(errorsOn(days, site, match.calculation)) : 0;
    })
    .sort((a, b) => a - b);
  const median = (shares[(shares.length - 1) >> 1]! + shares[shares.length >> 1]!) / 2;
  console.log(`  ${name.padEnd(42)} median ${percent(median)}, worst ${percent(shares[0]!)}`);
  return median >= NEEDED_SHARE;
}

/** A table without a formula, from four days a quarter apart: the error reported must be the real one. */
function reportIsHonest({ name, site, days }: Table): boolean {
  const four = [0, 1, 2, 3].map((quarter) => days[Math.floor((quarter * days.length) / 4)]!);
  const match = matchMosque(four, site, DEFAULT_CALCULATION);
  if (match.outcome !== 'matched') {
    console.log(`  ${name}: ${match.outcome}`);
    return false;
  }
  const real = largest(errorsOn(four, site, match.calculation));
  const year = errorsOn(days, site, match.calculation);
  console.log(
    `  ${name}: ${match.calculation.method}, reports ${match.worstError} min on the four days (really ${real}); ` +
      `over the table ${percent(shareNear(year)).trim()} within ${NEAR_MINUTES} min, worst ${largest(year)} min`,
  );
  return match.worstError === real;
}

const folder = process.argv[2];
if (!folder || !['timetables', 'mosque'].every((part) => existsSync(join(folder, part)))) {
  console.error('Give a folder that holds timetables/ and mosque/.');
  process.exit(2);
}

const checks = [
  [`one day gives 95% of a table within 2 min`, 'timetables', oneDayHolds],
  ['the remaining error is reported as it is', 'mosque', reportIsHonest],
] as const;
for (const [claim, part, check] of checks) {
  const results = readTables(join(folder, part)).map(check);
  const holds = results.length > 0 && results.every(Boolean);
  console.log(`${part}: ${holds ? 'holds' : 'FALLS SHORT'}: ${claim}`);
  if (!holds) process.exitCode = 1;
}
