export const TEMPLATE_IDS = [
  'fajr',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
  'shafa',
  'witr1',
  'witr3',
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export type PrayerTemplate =
  | { kind: 'fard'; rakahs: number; aloudRakahs: number }
  | { kind: 'shafa' | 'witr'; rakahs: number };

export const TEMPLATES: Record<TemplateId, PrayerTemplate> = {
  fajr: { kind: 'fard', rakahs: 2, aloudRakahs: 2 },
  dhuhr: { kind: 'fard', rakahs: 4, aloudRakahs: 0 },
  asr: { kind: 'fard', rakahs: 4, aloudRakahs: 0 },
  maghrib: { kind: 'fard', rakahs: 3, aloudRakahs: 2 },
  isha: { kind: 'fard', rakahs: 4, aloudRakahs: 2 },
  shafa: { kind: 'shafa', rakahs: 2 },
  witr1: { kind: 'witr', rakahs: 1 },
  witr3: { kind: 'witr', rakahs: 3 },
};
