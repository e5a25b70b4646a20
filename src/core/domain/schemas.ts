import * as z from 'zod/mini';

export interface Range {
  min: number;
  max: number;
}

export const numberIn = ({ min, max }: Range) => z.number().check(z.gte(min), z.lte(max));
export const integerIn = ({ min, max }: Range) => z.int().check(z.gte(min), z.lte(max));

/** Epoch milliseconds. Wide, since a phone whose clock is wrong must still read its own data. */
export const instantSchema = numberIn({ min: 0, max: Date.UTC(9999, 0) });

/** When something was saved. A bad one reads as long ago, and does not cost what it dates. */
export const savedAtSchema = z.catch(instantSchema, 0);
