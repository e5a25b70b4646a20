import * as v from 'valibot';

import { SHORT_SURAHS } from './phrases';
import { TEMPLATE_IDS } from './templates';

export const MODES = ['guided', 'practice'] as const;
export type Mode = (typeof MODES)[number];

export const WITR_FORMS = ['joined', 'separated'] as const;

export const prayerOptionsSchema = v.object({
  prayer: v.picklist(TEMPLATE_IDS),
  mode: v.picklist(MODES),
  surah: v.picklist(SHORT_SURAHS),
  witr: v.picklist(WITR_FORMS),
  qunut: v.boolean(),
  wudu: v.boolean(),
  qibla: v.boolean(),
  iqama: v.boolean(),
});
export type PrayerOptions = v.InferOutput<typeof prayerOptionsSchema>;

export const DEFAULT_OPTIONS: PrayerOptions = {
  prayer: 'fajr',
  mode: 'guided',
  surah: 112,
  witr: 'separated',
  qunut: false,
  wudu: false,
  qibla: false,
  iqama: false,
};

const flag = v.optional(v.pipe(v.string(), v.parseBoolean()));
const { entries } = prayerOptionsSchema;
const linkSchema = v.object({
  prayer: entries.prayer,
  mode: v.optional(entries.mode),
  surah: v.optional(v.pipe(v.string(), v.toNumber(), entries.surah)),
  witr: v.optional(entries.witr),
  qunut: flag,
  wudu: flag,
  qibla: flag,
  iqama: flag,
});

/** The options in a link to the player, or undefined for a bad link. Only `prayer` is needed. */
export function optionsFromLink(params: unknown): PrayerOptions | undefined {
  const link = v.safeParse(linkSchema, params);
  return link.success ? { ...DEFAULT_OPTIONS, ...link.output } : undefined;
}

export const optionsToLink = (options: PrayerOptions): Record<string, string> =>
  Object.fromEntries(Object.entries(options).map(([name, value]) => [name, String(value)]));
