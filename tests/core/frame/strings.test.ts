import { LANGUAGES } from '@/src/core/domain/language';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));
const stringsOf = (language) =>
  new Map(flatten(jest.requireActual(`@/locales/${language}`).strings));
const keysOf = (language) =>
  [...new Set([...stringsOf(language).keys()].map((key) => key.replace(PLURAL, '')))].sort();

/** What may equal the English in any language written in Latin letters, and why. */
const SAME_ANYWHERE = {
  'units and compass points':
    /^\.(common\.(minutes|hours|seconds)|.*\.(metres|km|megabytes)|qibla\.letters\..*)$/,
  'Arabic terms':
    /\.(fajr|dhuhr|asr|maghrib|isha|imsak|duha|qibla|adhan|witr|shafa|hanafi|basmala|iqama|fatiha|amin|salawat|qunut|tashahhud|bismillah|shahada)(\.(title|name|what))?$/,
  'names of surahs': /^\.quran\.search\.example$/,
  'names of places': /^\.common\.methods\.(?!MWL|ISNA|Moonsighting|Custom)/,
};
/** The app's name, the licences' names and the 12-hour clock's marks, which Russian keeps too. */
const NEVER_TRANSLATED =
  /^\.(common\.(appName|am|pm)|settings\.about\.credits\.(surahs|adhan|font|icons)\.terms)$/;
/** Words that the language shares with English. */
const SHARED_WORDS = {
  fr: ['Standard', 'Notifications', 'Mode', 'Pause', 'Menu', 'Intention'],
  es: ['No'],
  pt: ['Menu'],
  it: ['Standard', 'Menu', 'No', '{{time}} (app)'],
};

test.each(LANGUAGES.filter((language) => language !== 'en'))('%s leaves no English', (language) => {
  const english = stringsOf('en');
  const keys = [NEVER_TRANSLATED, ...(language === 'ru' ? [] : Object.values(SAME_ANYWHERE))];
  const left = [...stringsOf(language)]
    .filter(([key, text]) => text === english.get(key.replace(/_(few|many)$/, '_other')))
    .filter(([key]) => !keys.some((allowed) => allowed.test(key)))
    .filter(([, text]) => !SHARED_WORDS[language]?.includes(text));
  expect(left).toEqual([]);
});

test.each(LANGUAGES)('%s has every key, and every plural form that it needs', (language) => {
  expect(keysOf(language)).toEqual(keysOf('en'));
  const strings = stringsOf(language);
  const forms = [0, 1, 2, 5, 21].map((count) => new Intl.PluralRules(language).select(count));
  const needed = [...stringsOf('en').keys()]
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
  expect(needed.filter((key) => !strings.get(key))).toEqual([]);
});
