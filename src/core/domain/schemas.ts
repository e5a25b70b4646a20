import * as v from 'valibot';

export interface Range {
  min: number;
  max: number;
}

export const numberIn = ({ min, max }: Range) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
export const integerIn = (range: Range) => v.pipe(numberIn(range), v.integer());

/** Epoch milliseconds. Wide, since a phone whose clock is wrong must still read its own data. */
export const instantSchema = numberIn({ min: 0, max: Date.UTC(9999, 0) });

/** When something was saved. A bad one reads as long ago, and does not cost what it dates. */
export const savedAtSchema = v.fallback(instantSchema, 0);
