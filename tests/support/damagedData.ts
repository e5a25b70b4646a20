import released from '../core/frame/storedVersion1.json';

/** The data of each record in the released format, by the record's key. */
export const RELEASED = Object.fromEntries(
  Object.entries(released).map(([key, { data }]) => [key.replace('prayer-guide/', ''), data]),
);

export const RELEASED_TEXTS = Object.fromEntries(
  Object.entries(released).map(([key, value]) => [key, JSON.stringify(value)]),
);

/** A copy with `value` at a dotted path. The empty path is the whole. */
export function withValue(data, path, value) {
  if (!path) return value;
  const [step, ...rest] = path.split('.');
  const changed = withValue(data?.[step], rest.join('.'), value);
  return Object.assign(Array.isArray(data) ? [...data] : { ...data }, { [step]: changed });
}

export const textWith = (key, path, value) =>
  JSON.stringify({ version: 1, data: withValue(RELEASED[key], path, value) });

const NOTHING = { '': null };
const NO_ITEM = { '': [] };
const calculation = RELEASED.calculation;

/** By record: a path, a value out of range there, and all that then reads otherwise than released. */
export const OUT_OF_RANGE = {
  place: [
    ['lat', 999, NOTHING],
    ['lon', -181, NOTHING],
    ['elevation', 1e6, NOTHING],
    ['timezone', 'Mars/Olympus', NOTHING],
    ['source', 'guess', NOTHING],
    ['country', 'constructor', { country: '' }],
    ['updatedAt', 1e20, { updatedAt: 0 }],
  ],
  preferences: [
    ['language', 'xx', { language: null }],
    ['theme', 'sepia', { theme: 'system' }],
    ['disclaimerAcceptedAt', 1e20, { disclaimerAcceptedAt: null }],
  ],
  calculation: [
    ['adjustments.fajr', 500, {}],
    ['adjustments.isha', -31, {}],
    ['adjustments.asr', 1.5, {}],
    ['method', 'Atlantis', { method: 'MWL' }],
    ['asr', 'third', { asr: 'standard' }],
    ['highLatRule', 'none', {}],
    ['polarRule', 'none', {}],
    ['hijriOffset', 3, {}],
    ['custom.fajrAngle', 90, {}],
    ['custom.ishaAngle', 0, {}],
    ['custom.maghribAngle', 45, {}],
    ['custom', { fajrAngle: 15, ishaMinutes: 999 }, { 'custom.fajrAngle': 15 }],
    ['custom', { fajrAngle: 18, ishaAngle: 17, ishaMinutes: 90 }, {}],
  ],
  reminders: [
    ['fajr.offsetMin', -5, { 'fajr.offsetMin': 0 }],
    ['fajr.offsetMin', 31, { 'fajr.offsetMin': 0 }],
    ['fajr.sound', 'gong', {}],
    ['fajr.scheduledIds', [7], {}],
  ],
  reciter: [['', 'nobody', {}]],
  translation: [['', 'xx-nobody', {}]],
  'other-rows': [['1', 'teatime', {}]],
  offers: [['methodCountry', 'Atlantis', { methodCountry: null }]],
  'clock-answer': [
    ['gap', 1e20, NOTHING],
    ['zone', 'Mars/Olympus', NOTHING],
    ['follow', 'sundial', NOTHING],
  ],
  mosque: [
    ['days.0.date', '2027-02-30', { days: [] }],
    ['days.0.date', '9999-01-01', { days: [] }],
    ['days.0.texts.isha', '9'.repeat(21), {}],
    ['days', Array(13).fill(RELEASED.mosque.days[0]), { days: [] }],
    ['applied', { before: calculation, after: { ...calculation, hijriOffset: 9 } }, {}],
  ],
  prayerOptions: [
    ['surah', 999, {}],
    ['surah', 2, {}],
    ['prayer', 'sunrise', {}],
    ['mode', 'fast', {}],
    ['witr', 'five', { witr: 'separated' }],
  ],
  practiceSessions: [
    ['0.startedAt', 1e20, NO_ITEM],
    ['0.completedAt', -1, { '0.completedAt': undefined }],
    ['0.stepsDone', -1, NO_ITEM],
    ['0.templateId', 'sunrise', NO_ITEM],
    ['0.mode', 'fast', NO_ITEM],
    ['1', { ...RELEASED.practiceSessions[0], id: 'b', startedAt: -1 }, {}],
  ],
  'bookmarks/2': [
    ['0.surah', 999, NO_ITEM],
    ['0.ayah', 287, NO_ITEM],
    ['0.ayah', 255.5, NO_ITEM],
    ['0.note', 'a'.repeat(201), { '0.note': undefined }],
    ['0.createdAt', 1e20, { '0.createdAt': 0 }],
    ['1', { surah: 2, ayah: 287, id: 'b', createdAt: 1 }, {}],
  ],
  readingPosition: [
    ['surah', 999, NOTHING],
    ['ayah', 287, NOTHING],
    ['ayah', 0, NOTHING],
    ['updatedAt', 1e20, { updatedAt: 0 }],
  ],
  noteDrafts: [
    ['0.ayah', 8, NO_ITEM],
    ['0.surah', 0, NO_ITEM],
    ['0.note', 'a'.repeat(4001), NO_ITEM],
  ],
};
