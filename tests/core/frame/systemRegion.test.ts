import { getCalendars, getLocales } from 'expo-localization';

import { systemRegion } from '@/src/core/infrastructure/device/systemRegion';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDevice(tags, uses24hourClock, timeZone) {
  getCalendars.mockReturnValue([{ timeZone, uses24hourClock }]);
  getLocales.mockReturnValue(
    tags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );
}

afterEach(() => jest.restoreAllMocks());

test("the device's settings are read afresh each time", () => {
  setDevice(['ar-MA', 'fr-FR'], false, 'Africa/Casablanca');
  expect(systemRegion.read()).toEqual({
    languageCodes: ['ar', 'fr'],
    uses24Hours: false,
    zoneName: 'Africa/Casablanca',
  });
  setDevice(['en-US'], true, 'Asia/Tokyo');
  expect(systemRegion.read()).toMatchObject({ uses24Hours: true, zoneName: 'Asia/Tokyo' });
});

test.each([
  ['en-US', false],
  ['fr-FR', true],
])(
  'a browser in %s that does not tell its clock format follows its language',
  (tag, uses24Hours) => {
    setDevice([tag], null, null);
    expect(systemRegion.read()).toMatchObject({ uses24Hours, zoneName: null });
  },
);

test.each([
  ['Europe/London', '2027-03-28T00:59:59Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
  // The hour after midnight, which some engines print as 24.
  ['Europe/London', '2027-06-30T23:30:00Z', 60],
  ['America/St_Johns', '2027-01-01T01:00:00Z', -210],
  ['Asia/Kathmandu', '2027-01-06T10:00:30Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T12:00:00Z', 840],
])('%s at %s is %i minutes from UTC', (zone, instant, minutes) => {
  expect(systemRegion.offsetsOf(zone)(Date.parse(instant))).toBe(minutes);
});

test('a zone that the phone lacks has no offsets, unless it knows the older name', () => {
  expect(systemRegion.offsetsOf('Mars/Olympus')).toBeUndefined();
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Unknown zone');
    return new DateTimeFormat(locale, options);
  });
  expect(systemRegion.offsetsOf('Asia/Kolkata')(Date.UTC(2027, 0, 6))).toBe(330);
});
