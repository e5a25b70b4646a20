import { blankDay, readDraft } from '@/src/core/application/mosque/mosqueRecord';
import { instantOfTyped, parseTypedTime } from '@/src/core/domain/mosque/typedTime';
import { LONDON } from '@/tests/support/sites';

test.each([
  '5:42',
  '05.42',
  '542',
  '0542',
  '5h42',
  '5 H 42',
  '5,42',
  '5 42',
  ' 5 : 42 ',
  '5ч42',
  '5h42min',
  '05:42:10',
  '٥:٤٢',
  '۰۵٫۴۲',
  '\u200f٥٤٢',
  '５：４２',
])('"%s" is 5:42 in either half of the day', (text) => {
  expect(parseTypedTime(text)).toEqual({ minutes: 342, eitherHalf: true });
});

test.each([
  ['5:42 pm', 17, 42],
  ['5:42PM', 17, 42],
  ['542p', 17, 42],
  ['5.42 p. m.', 17, 42],
  ['٥:٤٢ م', 17, 42],
  ['17:42', 17, 42],
  ['1742', 17, 42],
  ['17:42 pm', 17, 42],
  ['17h', 17, 0],
  ['5pm', 17, 0],
  ['5:42 a.m.', 5, 42],
  ['٥:٤٢ ص', 5, 42],
  ['12:05 am', 0, 5],
  ['12:05 pm', 12, 5],
  ['0:05', 0, 5],
  ['24:05', 0, 5],
])('"%s" is %i:%i', (text, hour, minute) => {
  expect(parseTypedTime(text)).toEqual({ minutes: hour * 60 + minute, eitherHalf: false });
});

test.each(['', '5', '54', '5:4', '5:421', '12345', 'dawn', '5:42 xm', ':42', '5'.repeat(5000)])(
  '"%#" is unreadable',
  (text) => expect(parseTypedTime(text)).toBe('unreadable'),
);

test.each(['25:00', '5:60', '17:42 am', '0:10 pm', '999'])('"%s" is impossible', (text) => {
  expect(parseTypedTime(text)).toBe('impossible');
});

test.each([
  ['1:05', '2027-06-10T12:01Z', '2027-06-10T12:05Z'],
  ['1:05', '2027-06-10T23:50Z', '2027-06-11T00:05Z'],
  ['12:20', '2027-06-10T22:50Z', '2027-06-10T23:20Z'],
  ['23:55', '2027-06-09T23:10Z', '2027-06-09T22:55Z'],
])('%s near %s is %s', (text, expected, instant) => {
  expect(
    instantOfTyped(parseTypedTime(text), '2027-06-10', LONDON.zone, Date.parse(expected)),
  ).toBe(Date.parse(instant));
});

test('a draft is read without its blanks, or says what is wrong', () => {
  const day = (date, texts) => ({ date, texts: { ...blankDay(date).texts, ...texts } });
  const typed = day('2027-01-06', { dhuhr: '13:05', asr: ' ' });
  expect(readDraft([typed, blankDay('2027-01-06')])).toEqual([
    { date: '2027-01-06', times: { dhuhr: { minutes: 785, eitherHalf: false } } },
  ]);
  expect(readDraft([blankDay('2027-01-06')])).toBe('nothingTyped');
  expect(readDraft([typed, typed])).toBe('repeatedDate');
  expect(readDraft([day('2027-01-06', { fajr: '5:4' })])).toBe('badTime');
});
