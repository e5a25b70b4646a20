import type { PrayerOptions } from './options';
import { passageOf, type PrayerSurah } from './phrases';
import { stepOf, WUDU_STEPS, type PrayerAction, type Step, type Voice } from './steps';
import { TEMPLATES, type PrayerTemplate } from './templates';

/** Every step of a prayer, from the chosen preparations to the last tasleem. */
export function buildSteps(options: PrayerOptions): Step[] {
  const { kind, rakahs } = TEMPLATES[options.prayer];
  return [
    ...(options.wudu ? WUDU_STEPS : []),
    ...(options.qibla ? [stepOf('qibla')] : []),
    ...(options.iqama && kind === 'fard' ? [stepOf('iqama')] : []),
    ...Array.from({ length: rakahs }, (_, i) => rakahSteps(i + 1, options)).flat(),
  ];
}

function rakahSteps(rakah: number, options: PrayerOptions): Step[] {
  const template = TEMPLATES[options.prayer];
  const isWitr = template.kind === 'witr';
  const isLast = rakah === template.rakahs;
  // A separated Witr is two whole prayers, of two rakʿahs and of one.
  const separated = options.prayer === 'witr3' && options.witr === 'separated';
  const opens = rakah === 1 || (separated && rakah === 3);
  const closes = isLast || (separated && rakah === 2);

  const act = (...actions: PrayerAction[]) => actions.map((action) => stepOf(action, rakah));
  const recite = (action: PrayerAction, surah: PrayerSurah) =>
    passageOf(surah).map((phrase) => ({
      ...stepOf(action, rakah),
      phrase,
      recitation: { surah, voice: voiceOf(template, rakah) },
    }));

  return [
    ...(opens
      ? act(rakah === 1 ? 'intention' : 'newIntention', 'openingTakbir', 'opening', 'refuge')
      : act('toStanding')),
    ...recite('fatiha', 1),
    ...act('amin'),
    ...(rakah <= 2 || isWitr ? recite('surah', options.surah) : []),
    ...act('toRuku', 'ruku', 'tasmi', 'tahmid'),
    ...(isWitr && isLast && options.qunut ? act('qunut') : []),
    ...act('toSujood', 'sujood', 'toSitting', 'jalsa', 'toSujood', 'secondSujood'),
    ...(closes || (rakah === 2 && !isWitr) ? act('toSitting', 'tashahhud') : []),
    ...(closes ? act('salawat', 'tasleemRight', 'tasleemLeft') : []),
  ];
}

function voiceOf(template: PrayerTemplate, rakah: number): Voice {
  if (template.kind !== 'fard') return 'either';
  return rakah <= template.aloudRakahs ? 'aloud' : 'quiet';
}
