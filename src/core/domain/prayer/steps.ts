import type { PhraseKey, PrayerSurah } from './phrases';
import type { Posture, WuduStage } from './postures';

export type Voice = 'aloud' | 'quiet' | 'either';

interface StepParts {
  type:
    | 'wudu'
    | 'qibla'
    | 'iqama'
    | 'takbir'
    | 'qiyam'
    | 'fatiha'
    | 'surah'
    | 'ruku'
    | 'itidal'
    | 'sujood'
    | 'jalsa'
    | 'tashahhud'
    | 'salawat'
    | 'tasleem';
  posture?: Posture;
  phrase?: PhraseKey;
  repeat?: number;
  /** The words are said on the way into the posture, so Guided leaves time to get there. */
  moving?: boolean;
}

const takbirInto = (posture: Posture): StepParts => ({
  type: 'takbir',
  posture,
  phrase: 'takbir',
  moving: true,
});
const PROSTRATION: StepParts = { type: 'sujood', posture: 'sujood', phrase: 'sujood', repeat: 3 };

const ACTIONS = {
  qibla: { type: 'qibla' },
  iqama: { type: 'iqama', posture: 'standing', phrase: 'iqama' },
  intention: { type: 'qiyam', posture: 'intention' },
  newIntention: { type: 'qiyam', posture: 'intention', moving: true },
  openingTakbir: takbirInto('takbir'),
  opening: { type: 'qiyam', posture: 'qiyam', phrase: 'opening' },
  refuge: { type: 'qiyam', posture: 'qiyam', phrase: 'taawwudh' },
  fatiha: { type: 'fatiha', posture: 'qiyam' },
  amin: { type: 'qiyam', posture: 'qiyam', phrase: 'amin' },
  surah: { type: 'surah', posture: 'qiyam' },
  toRuku: takbirInto('ruku'),
  ruku: { type: 'ruku', posture: 'ruku', phrase: 'ruku', repeat: 3 },
  tasmi: { type: 'itidal', posture: 'itidal', phrase: 'tasmi', moving: true },
  tahmid: { type: 'itidal', posture: 'upright', phrase: 'tahmid' },
  qunut: { type: 'itidal', posture: 'upright', phrase: 'qunut' },
  toSujood: takbirInto('sujood'),
  sujood: PROSTRATION,
  toSitting: takbirInto('sitting'),
  jalsa: { type: 'jalsa', posture: 'sitting', phrase: 'jalsa' },
  secondSujood: PROSTRATION,
  toStanding: takbirInto('qiyam'),
  tashahhud: { type: 'tashahhud', posture: 'tashahhud', phrase: 'tashahhud' },
  salawat: { type: 'salawat', posture: 'tashahhud', phrase: 'salawat' },
  sahw: PROSTRATION,
  secondSahw: PROSTRATION,
  tasleemRight: { type: 'tasleem', posture: 'tasleemRight', phrase: 'tasleem' },
  tasleemLeft: { type: 'tasleem', posture: 'tasleemLeft', phrase: 'tasleem' },
} satisfies Record<string, StepParts>;

export type PrayerAction = keyof typeof ACTIONS;

export interface Step extends StepParts {
  /** Names the step's title and instruction. */
  action: PrayerAction | `wudu.${WuduStage}`;
  repeat: number;
  /** Absent before the prayer begins. */
  rakah?: number;
  stage?: WuduStage;
  /** The surah being recited, and how loudly. */
  recitation?: { surah: PrayerSurah; voice: Voice };
}

export const stepOf = (action: PrayerAction, rakah?: number): Step => ({
  repeat: 1,
  ...ACTIONS[action],
  action,
  rakah,
});

const wuduStep = (stage: WuduStage, repeat: number, phrase?: PhraseKey): Step => ({
  type: 'wudu',
  action: `wudu.${stage}`,
  stage,
  repeat,
  phrase,
});

export const WUDU_STEPS: readonly Step[] = [
  wuduStep('intention', 1),
  wuduStep('bismillah', 1, 'wudu_bismillah'),
  wuduStep('hands', 3),
  wuduStep('mouth', 3),
  wuduStep('nose', 3),
  wuduStep('face', 3),
  wuduStep('rightArm', 3),
  wuduStep('leftArm', 3),
  wuduStep('head', 1),
  wuduStep('ears', 1),
  wuduStep('rightFoot', 3),
  wuduStep('leftFoot', 3),
  wuduStep('shahada', 1, 'wudu_shahada'),
];
