import { degreesText } from '@/components/times/wording';
import { dateText, decimalText, durationText, signedText } from '@/lib/formats';
import type { Translate } from '@/locales/translator';
import type { Origin, Shift } from '@/src/core/application/times/derivation';
import type { Language } from '@/src/core/domain/language';
import type { TimeName } from '@/src/core/domain/times/names';
import type { Basis, PrayerDay, PrayerTime, Shared } from '@/src/core/domain/times/prayerDay';

export function originText(origin: Origin, basis: Basis, t: Translate, language: Language): string {
  if (basis.kind === 'shadow') {
    return t(`today.why.shadow${basis.heights}`, {
      noon: decimalText(basis.noonShadow, language, 2),
    });
  }
  if (basis.kind === 'horizon' && basis.elevationAngle) {
    return t('today.why.lowered', {
      event: originText(origin, { ...basis, elevationAngle: 0 }, t, language),
      angle: degreesText(basis.elevationAngle, language),
    });
  }
  const angle = basis.kind === 'angle' ? degreesText(basis.angle, language) : '';
  return t(`today.why.from.${origin as Exclude<Origin, 'shadow'>}`, { angle });
}

function fractionText(basis: Basis & Shared, language: Language) {
  if (basis.kind === 'nightShare' && basis.rule === 'angleBased')
    return `${decimalText(basis.angle, language)}/60`;
  return basis.share > 1 / 2 ? '2/3' : `1/${Math.round(1 / basis.share)}`;
}

function basisShiftText(basis: Basis, t: Translate, language: Language) {
  if (basis.kind === 'interval')
    return t(basis.ramadan ? 'today.why.ramadanInterval' : 'today.why.interval');
  if (!('share' in basis)) return t('today.why.seasonal');
  const span = basis.kind === 'lowSun' || basis.kind === 'beforeIsha' ? basis.kind : 'night';
  return t(`today.why.share.${span}`, {
    fraction: fractionText(basis, language),
    span: durationText(basis.spanSeconds, t),
  });
}

export function shiftText({ cause }: Shift, time: PrayerTime, t: Translate, language: Language) {
  if (cause === 'basis') return basisShiftText(time.basis, t, language);
  return t(cause === 'rounding' ? `today.why.rounding.${time.rounding}` : `today.why.${cause}`);
}

/** Why a time is an estimate, or got less than the adjustment asked for. */
export function reasonTexts(name: TimeName, day: PrayerDay, t: Translate, language: Language) {
  const { basis, adjustmentAsked, adjustmentApplied } = day[name];
  const reasons: string[] = [];
  if (day.polar && name !== 'dhuhr') {
    reasons.push(
      day.polar.rule === 'nearestDay'
        ? t('today.why.reason.nearestDay', { date: dateText(day.polar.date, language, 'long') })
        : t('today.why.reason.nearestLatitude', {
            latitude: degreesText(Math.abs(day.polar.lat), language),
          }),
    );
  }
  if (basis.kind === 'nightShare') {
    const figures = {
      angle: degreesText(basis.angle, language),
      rule: t(`common.highLatRules.${basis.rule}`),
    };
    reasons.push(
      t(`today.why.reason.${basis.trueInstant === null ? 'neverDark' : 'limited'}`, figures),
    );
  } else if ('share' in basis) {
    reasons.push(t(`today.why.reason.${basis.kind}`));
  } else if (basis.kind === 'interval' && day.maghrib.estimated && !day.polar) {
    reasons.push(t('today.why.reason.estimatedMaghrib'));
  }
  if (adjustmentAsked !== adjustmentApplied) {
    reasons.push(
      t('today.why.reason.adjustmentLimited', {
        asked: signedText(adjustmentAsked, language),
        applied: signedText(adjustmentApplied, language),
      }),
    );
  }
  return reasons;
}
