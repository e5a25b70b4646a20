import isoCountries from 'i18n-iso-countries';
import { LANGUAGES } from '@/src/core/domain/language';

/** Where the long form is a political formula, such as "Hong Kong SAR China". */
const SHORT_NAMED = ['HK', 'MO', 'PS'];
const SEARCHED_LANGUAGES = [...LANGUAGES, 'ar'];

const cldr = (language: string, style: 'long' | 'short') =>
  new Intl.DisplayNames([language], { type: 'region', style });

/** Everyday names from Unicode's CLDR, since ISO's are formal: "Syrian Arab Republic". */
export function shownCountryNames(codes: string[], language: string): Record<string, string> {
  const [long, short] = [cldr(language, 'long'), cldr(language, 'short')];
  return Object.fromEntries(
    codes.map((code) => [code, (SHORT_NAMED.includes(code) ? short : long).of(code) ?? code]),
  );
}

/** Every name by which someone may type the country. */
export function typedCountryNames(code: string): string[] {
  return SEARCHED_LANGUAGES.flatMap((language) => [
    ...(isoCountries.getName(code, language, { select: 'all' }) ?? []),
    cldr(language, 'long').of(code) ?? '',
    cldr(language, 'short').of(code) ?? '',
  ]);
}
