import { decimalText } from '@/lib/formats';
import type { Translate } from '@/locales/translator';
import type { HijriDate } from '@/src/core/domain/calendar/hijri';
import type { Language } from '@/src/core/domain/language';
import type { Calculation } from '@/src/core/domain/times/calculation';
import type { Method } from '@/src/core/domain/times/methods';
import type { TimeName } from '@/src/core/domain/times/names';

export const degreesText = (angle: number, language: Language) =>
  `${decimalText(angle, language, 2)}°`;

export const hijriMonthText = ({ month, year }: HijriDate, t: Translate) =>
  `${t(`common.hijriMonths.${month as 1}`)} ${year}`;

export const hijriDateText = (date: HijriDate, t: Translate) =>
  `${date.day} ${hijriMonthText(date, t)}`;

/** The name in a narrow column. */
export const columnName = (name: TimeName, t: Translate) =>
  name === 'sunrise' ? t('today.sunriseShort') : t(`common.times.${name}`);

export const isAdjusted = ({ adjustments }: Calculation) =>
  Object.values(adjustments).some(Boolean);

/** "Morocco (Habous) · Asr: Standard · adjusted" */
export function calculationText(calculation: Calculation, t: Translate) {
  return [
    t(`common.methods.${calculation.method}`),
    t(`today.asrIs.${calculation.asr}`),
    ...(isAdjusted(calculation) ? [t('today.adjusted')] : []),
  ].join(' · ');
}

/** "Fajr 18° · Isha 17°" */
export function anglesText(method: Method, t: Translate, language: Language) {
  if (method.seasonal) return t('settings.method.seasonal');
  const angle = (name: TimeName, degrees?: number) =>
    degrees && `${t(`common.times.${name}`)}\u00a0${degreesText(degrees, language)}`;
  return [
    angle('fajr', method.fajrAngle),
    angle('maghrib', method.maghribAngle),
    angle('isha', method.ishaAngle) ??
      t('settings.method.interval', { minutes: method.ishaMinutes }),
    method.ramadanIshaMinutes &&
      t('settings.method.inRamadan', { minutes: method.ramadanIshaMinutes }),
  ]
    .filter(Boolean)
    .join(' · ');
}
