import type { Translate } from '@/locales/translator';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';
import type { Language } from '@/src/core/domain/language';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'short' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// A formatter is slow to build on Android.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function dateText(date: CivilDate, language: Language, style: keyof typeof DATE_STYLES) {
  const key = language + style;
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format.format(Date.parse(`${date}T12:00:00Z`));
}

/** With the language's decimal mark and no trailing zeros. */
export function decimalText(value: number, language: Language, digits = 1) {
  const text = String(Number(value.toFixed(digits))).replace('-', '−');
  return language === 'en' ? text : text.replace('.', ',');
}

export const signedText = (value: number, language: Language) =>
  (value > 0 ? '+' : '') + decimalText(value, language);

export const twoDigits = (value: number) => String(value).padStart(2, '0');

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 h 5 min", leaving out the parts that are zero. */
export function durationText(totalSeconds: number, t: Translate) {
  const parts = [
    ['common.hours', Math.floor(totalSeconds / 3600)],
    ['common.minutes', Math.floor(totalSeconds / 60) % 60],
    ['common.seconds', totalSeconds % 60],
  ] as const;
  const words = parts.filter(([, value]) => value).map(([unit, value]) => t(unit, { value }));
  return words.join(' ') || t('common.minutes', { value: 0 });
}
