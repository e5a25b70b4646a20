import * as z from 'zod/mini';

import { SHORT_SURAHS } from './phrases';
import { TEMPLATE_IDS } from './templates';

export const MODES = ['guided', 'practice'] as const;
export type Mode = (typeof MODES)[number];

export const WITR_FORMS = ['joined', 'separated'] as const;

export const prayerOptionsSchema = z.object({
  prayer: z.enum(TEMPLATE_IDS),
  mode: z.enum(MODES),
  surah: z.literal(SHORT_SURAHS),
  witr: z.enum(WITR_FORMS),
  qunut: z.boolean(),
  wudu: z.boolean(),
  qibla: z.boolean(),
  iqama: z.boolean(),
});
export type PrayerOptions = z.infer<typeof prayerOptionsSchema>;

export const DEFAULT_OPTIONS: PrayerOptions = {
  prayer: 'fajr',
  mode: 'guided',
  surah: 112,
  witr: 'joined',
  qunut: false,
  wudu: false,
  qibla: false,
  iqama: false,
};

const flag = z.optional(z.stringbool());
const { shape } = prayerOptionsSchema;
const linkSchema = z.object({
  prayer: shape.prayer,
  mode: z.optional(shape.mode),
  surah: z.optional(z.pipe(z.coerce.number(), shape.surah)),
  witr: z.optional(shape.witr),
  qunut: flag,
  wudu: flag,
  qibla: flag,
  iqama: flag,
});

/** The options in a link to the player, or undefined for a bad link. Only `prayer` is needed. */
export function optionsFromLink(params: unknown): PrayerOptions | undefined {
  const { data } = linkSchema.safeParse(params);
  return data && { ...DEFAULT_OPTIONS, ...data };
}

export const optionsToLink = (options: PrayerOptions): Record<string, string> =>
  Object.fromEntries(Object.entries(options).map(([name, value]) => [name, String(value)]));
