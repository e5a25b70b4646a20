import * as v from 'valibot';
import { integerIn, numberIn } from '../schemas';
import { ASR_CONVENTIONS, type Method, METHOD_IDS, METHODS } from './methods';
import { perTime } from './names';

export const HIGH_LAT_RULES = ['middleOfNight', 'seventhOfNight', 'angleBased'] as const;
export type HighLatRule = (typeof HIGH_LAT_RULES)[number];

export const POLAR_RULES = ['nearestLatitude', 'nearestDay'] as const;
export type PolarRule = (typeof POLAR_RULES)[number];

/** The range of each number that the user can set. */
export const RANGES = {
  adjustment: { min: -30, max: 30 },
  hijriOffset: { min: -2, max: 2 },
  fajrAngle: { min: 9, max: 22 },
  ishaAngle: { min: 9, max: 22 },
  ishaMinutes: { min: 30, max: 180 },
  maghribAngle: { min: 1, max: 6 },
};

const customSchema = v.object({
  fajrAngle: numberIn(RANGES.fajrAngle),
  ishaAngle: v.optional(numberIn(RANGES.ishaAngle)),
  ishaMinutes: v.optional(integerIn(RANGES.ishaMinutes)),
  maghribAngle: v.optional(numberIn(RANGES.maghribAngle)),
});

export const hasOneIshaRule = v.check(
  ({ ishaAngle, ishaMinutes }: v.InferOutput<typeof customSchema>) =>
    (ishaAngle === undefined) !== (ishaMinutes === undefined),
  'give either ishaAngle or ishaMinutes',
);

export const calculationSchema = v.object({
  method: v.picklist(METHOD_IDS),
  asr: v.picklist(ASR_CONVENTIONS),
  highLatRule: v.picklist(HIGH_LAT_RULES),
  polarRule: v.picklist(POLAR_RULES),
  /** Makes the high-latitude rule a limit on every short night, even where a true time exists. */
  limitShortNights: v.boolean(),
  adjustments: v.object(perTime(() => integerIn(RANGES.adjustment))),
  /** Used when the method is Custom. */
  custom: v.pipe(customSchema, hasOneIshaRule),
  hijriOffset: integerIn(RANGES.hijriOffset),
});

export type Calculation = v.InferOutput<typeof calculationSchema>;

export const DEFAULT_CALCULATION: Calculation = {
  method: 'MWL',
  asr: 'standard',
  highLatRule: 'angleBased',
  polarRule: 'nearestLatitude',
  limitShortNights: false,
  adjustments: perTime(() => 0),
  custom: { fajrAngle: 18, ishaAngle: 17 },
  hijriOffset: 0,
};

/** The figures in force: the method's row, or the user's own for Custom. */
export function methodOf({ method, custom }: Pick<Calculation, 'method' | 'custom'>): Method {
  return method === 'Custom'
    ? { ...METHODS.Custom, ishaAngle: undefined, ...custom }
    : METHODS[method];
}
