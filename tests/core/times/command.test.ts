import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { answerLine } from '@/scripts/times/answerLine';

const REQUEST = { date: '2027-01-06', lat: 33.59, lon: -7.61, timezone: 'Africa/Casablanca' };
const ask = (changes) => answerLine(JSON.stringify({ ...REQUEST, ...changes }));
const minutesOf = (local) => Date.parse(`${local.replace(' ', 'T')}Z`) / 60_000;

const cases = readFileSync(join(__dirname, 'fixtures/cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(cases)('$about', ({ input, refused, local = {}, estimated = [], method }) => {
  const answer = answerLine(JSON.stringify(input));
  if (refused) return expect(answer.error).toContain(refused);
  expect(answer.method).toBe(method ?? input.method);
  for (const [name, expected] of Object.entries(local)) {
    expect(Math.abs(minutesOf(answer[name].local) - minutesOf(expected))).toBeLessThanOrEqual(1);
  }
  for (const name of estimated) expect(answer[name].estimated).toBe(true);
});

test.each([
  ['date', { date: '2077-01-01' }],
  ['lon', { lon: '7' }],
  ['elevation', { elevation: 1e6 }],
  ['method', { method: 'toString' }],
  ['country', { country: 'Morocco' }],
  ['asr', { asr: 'maliki' }],
  ['highLatRule', { highLatRule: 'none' }],
  ['polarRule', { polarRule: 'none' }],
  ['limitShortNights', { limitShortNights: 'yes' }],
  ['hijriOffset', { hijriOffset: 3 }],
  ['adjustments.isha', { adjustments: { isha: 31 } }],
  ['adjustments.fajr', { adjustments: { fajr: 1.5 } }],
  ['zuhr', { adjustments: { zuhr: 1 } }],
  ['elevaton', { elevaton: 100 }],
  ['custom', { method: 'Custom' }],
  ['ishaMinutes', { method: 'Custom', custom: { fajrAngle: 18 } }],
  ['ishaMinutes', { method: 'Custom', custom: { fajrAngle: 18, ishaAngle: 17, ishaMinutes: 90 } }],
  ['maghribAngle', { method: 'Custom', custom: { fajrAngle: 18, ishaAngle: 17, maghribAngle: 7 } }],
  ['magribAngle', { method: 'Custom', custom: { fajrAngle: 18, ishaAngle: 17, magribAngle: 4 } }],
])('a bad %s is named', (field, changes) => {
  expect(ask(changes)).toEqual({ error: expect.stringContaining(field) });
});

test('a country supplies only what is left out', () => {
  expect(ask({ country: 'PK', method: 'MWL' })).toEqual(ask({ asr: 'hanafi' }));
});

test('the command answers line by line and goes on after a bad one', () => {
  const good = JSON.stringify({ ...REQUEST, method: 'Morocco' });
  const output = execSync('npm run -s times', { input: `{oops\r\nnull\n\n${good}` });
  expect(
    String(output)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { error: 'line: not valid JSON' },
    { error: expect.stringContaining('object') },
    {
      method: 'Morocco',
      dhuhr: { at: '2027-01-06T12:41:00.000Z', local: '2027-01-06 12:41', estimated: false },
    },
  ]);
});
