import { perTime, type TimeName } from './names';

export const ASR_CONVENTIONS = ['standard', 'hanafi'] as const;
export type AsrConvention = (typeof ASR_CONVENTIONS)[number];

export const OTHER_ASR = { standard: 'hanafi', hanafi: 'standard' } as const;

export interface Method {
  /** 'national' methods are measured against an official table; 'unchecked' ones are not. */
  group: 'classic' | 'national' | 'unchecked' | 'custom';
  /** Angles are degrees below the horizon. */
  fajrAngle: number;
  /** Isha has either an angle or minutes after Maghrib. */
  ishaAngle?: number;
  ishaMinutes?: number;
  ramadanIshaMinutes?: number;
  /** Without one, Maghrib is at sunset. */
  maghribAngle?: number;
  /** Fajr and Isha follow the Moonsighting Committee's seasons, with the angles as their bounds. */
  seasonal?: boolean;
  /** The authority's own minutes on top of each event. */
  margins: Record<TimeName, number>;
  /** 'safe' rounds prayers up and sunrise down. */
  rounding: 'safe' | 'nearest' | 'up';
  /** Degrees by which a height in metres lowers the horizon of sunrise and sunset. */
  horizonDrop?(elevation: number): number;
  /** ISO codes of the countries for which the method is suggested. */
  countries?: string[];
}

type Figures = Omit<Method, 'group' | 'margins' | 'rounding'> & {
  margins?: Partial<Method['margins']>;
  rounding?: Method['rounding'];
};

// Every row gets every field in one order, since objects of one shape are read much faster.
const inGroup =
  (group: Method['group']) =>
  ({ margins = { dhuhr: 1 }, rounding = 'safe', ...figures }: Figures): Method => ({
    group,
    fajrAngle: figures.fajrAngle,
    ishaAngle: figures.ishaAngle,
    ishaMinutes: figures.ishaMinutes,
    ramadanIshaMinutes: figures.ramadanIshaMinutes,
    maghribAngle: figures.maghribAngle,
    seasonal: figures.seasonal,
    margins: perTime((name) => margins[name] ?? 0),
    rounding,
    horizonDrop: figures.horizonDrop,
    countries: figures.countries,
  });
const classic = inGroup('classic');
const national = inGroup('national');
const unchecked = inGroup('unchecked');

export const METHODS = {
  MWL: classic({ fajrAngle: 18, ishaAngle: 17 }),
  ISNA: classic({ fajrAngle: 15, ishaAngle: 15, countries: ['US', 'CA'] }),
  Egypt: classic({ fajrAngle: 19.5, ishaAngle: 17.5, rounding: 'nearest', countries: ['EG'] }),
  Makkah: classic({ fajrAngle: 18.5, ishaMinutes: 90 }),
  Karachi: classic({ fajrAngle: 18, ishaAngle: 18, countries: ['PK', 'IN', 'BD', 'AF'] }),
  Tehran: classic({ fajrAngle: 17.7, ishaAngle: 14, maghribAngle: 4 }),

  UmmAlQura: national({
    fajrAngle: 18.5,
    ishaMinutes: 90,
    ramadanIshaMinutes: 120,
    margins: {},
    countries: ['SA', 'BH', 'YE'],
  }),
  Turkey: national({
    fajrAngle: 18,
    ishaAngle: 17,
    margins: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7.3 },
    rounding: 'nearest',
    countries: ['TR'],
  }),
  Morocco: national({
    fajrAngle: 19,
    ishaAngle: 17,
    margins: { fajr: -0.4, sunrise: -2, dhuhr: 5, maghrib: 3 },
    rounding: 'nearest',
    horizonDrop: (elevation) => 0.028 * Math.sqrt(Math.max(0, elevation)),
    countries: ['MA'],
  }),
  Algeria: national({
    fajrAngle: 18,
    ishaAngle: 17,
    margins: { maghrib: 3 },
    rounding: 'up',
    countries: ['DZ'],
  }),
  Tunisia: national({
    fajrAngle: 18,
    ishaAngle: 18,
    margins: { fajr: -0.6, sunrise: -0.6, dhuhr: 7, maghrib: 2.6, isha: 0.6 },
    rounding: 'nearest',
    countries: ['TN'],
  }),
  Malaysia: national({
    fajrAngle: 18,
    ishaAngle: 18,
    margins: { fajr: 1, dhuhr: 2, asr: 1, maghrib: 1.3, isha: 1.2 },
    countries: ['MY'],
  }),
  Indonesia: national({
    fajrAngle: 20,
    ishaAngle: 18,
    margins: { fajr: 2, sunrise: -3, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 },
    horizonDrop: (elevation) => (elevation >= 500 ? 1 : 0),
    countries: ['ID'],
  }),
  Singapore: national({ fajrAngle: 20, ishaAngle: 18, rounding: 'up', countries: ['SG'] }),
  UAE: national({
    fajrAngle: 18.2,
    ishaAngle: 18.2,
    margins: { sunrise: -3.4, dhuhr: 3, asr: 1, maghrib: 3.6 },
    rounding: 'nearest',
    countries: ['AE'],
  }),
  Qatar: national({
    fajrAngle: 18,
    ishaMinutes: 90,
    margins: { maghrib: 1 },
    rounding: 'nearest',
    countries: ['QA'],
  }),
  SriLanka: national({
    fajrAngle: 20,
    ishaAngle: 18,
    margins: { fajr: 1, dhuhr: 1.4, asr: 1.4, maghrib: 1.5, isha: 1 },
    rounding: 'nearest',
    countries: ['LK'],
  }),
  Moonsighting: national({
    fajrAngle: 18,
    ishaAngle: 18,
    seasonal: true,
    margins: { dhuhr: 5, maghrib: 3 },
    rounding: 'nearest',
    countries: ['GB', 'IE'],
  }),

  Iran: unchecked({ fajrAngle: 17.7, ishaAngle: 14, maghribAngle: 4.5, countries: ['IR'] }),
  Jafari: unchecked({ fajrAngle: 16, ishaAngle: 14, maghribAngle: 4 }),
  Kuwait: unchecked({ fajrAngle: 18, ishaAngle: 17.5, countries: ['KW'] }),
  Jordan: unchecked({
    fajrAngle: 18,
    ishaAngle: 18,
    margins: { dhuhr: 1, maghrib: 5 },
    countries: ['JO'],
  }),
  Oman: unchecked({
    fajrAngle: 18,
    ishaAngle: 18,
    margins: { dhuhr: 5, asr: 5, maghrib: 5, isha: 1 },
    countries: ['OM'],
  }),
  Portugal: unchecked({
    fajrAngle: 18,
    ishaMinutes: 77,
    margins: { dhuhr: 5, maghrib: 3 },
    countries: ['PT'],
  }),
  France12: unchecked({ fajrAngle: 12, ishaAngle: 12 }),
  France15: unchecked({ fajrAngle: 15, ishaAngle: 15 }),
  Russia: unchecked({ fajrAngle: 16, ishaAngle: 15 }),
  Canada: unchecked({ fajrAngle: 13, ishaAngle: 13 }),

  /** The user's own figures replace these: see `methodOf`. */
  Custom: inGroup('custom')({ fajrAngle: 18, ishaAngle: 17 }),
};

export type MethodId = keyof typeof METHODS;
export const METHOD_IDS = Object.keys(METHODS) as MethodId[];

const HANAFI_COUNTRIES = ['PK', 'IN', 'BD', 'AF', 'KZ', 'KG', 'TJ', 'TM', 'UZ', 'RU'];

/** What most mosques of a country follow, by its ISO 3166 two-letter code. */
export function suggestFor(countryCode: string): { method: MethodId; asr: AsrConvention } {
  const country = countryCode.trim().toUpperCase();
  return {
    method: METHOD_IDS.find((id) => METHODS[id].countries?.includes(country)) ?? 'MWL',
    asr: HANAFI_COUNTRIES.includes(country) ? 'hanafi' : 'standard',
  };
}
