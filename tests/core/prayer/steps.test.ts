import { buildSteps } from '@/src/core/domain/prayer/buildSteps';
import {
  DEFAULT_OPTIONS,
  optionsFromLink,
  optionsToLink,
  WITR_FORMS,
} from '@/src/core/domain/prayer/options';
import { SHORT_SURAHS } from '@/src/core/domain/prayer/phrases';
import { sahwStatus, withSahw } from '@/src/core/domain/prayer/sahw';
import { WUDU_STEPS } from '@/src/core/domain/prayer/steps';
import { TEMPLATE_IDS } from '@/src/core/domain/prayer/templates';
import { surahOf } from '@/src/core/domain/quran/surahs';

const build = (options) => buildSteps({ ...DEFAULT_OPTIONS, ...options });
const actions = (steps) => steps.map((step) => step.action);

const EVERY_OPTION = Object.entries({
  prayer: TEMPLATE_IDS,
  surah: SHORT_SURAHS,
  witr: WITR_FORMS,
  qunut: [false, true],
  wudu: [false, true],
  qibla: [false, true],
  iqama: [false, true],
}).reduce(
  (all, [name, values]) => all.flatMap((each) => values.map((v) => ({ ...each, [name]: v }))),
  [DEFAULT_OPTIONS],
);

// O opening takbir, F Al-Fatiha, Q surah, R ruku, S sujood, T tashahhud, W salawat, X tasleem.
const LETTERS = { ruku: 'R', sujood: 'S', tashahhud: 'T', salawat: 'W', tasleem: 'X' };
const outline = (steps) =>
  steps
    .map(({ action, type, phrase }) => {
      if (action === 'openingTakbir') return 'O';
      if (phrase === '1:1') return type === 'fatiha' ? 'F' : 'Q';
      return LETTERS[type] ?? '';
    })
    .join('');

const TWO = 'O FQRSS FQRSS T WXX';
const FOUR = 'O FQRSS FQRSS T FRSS FRSS T WXX';
const OUTLINES = {
  fajr: TWO,
  dhuhr: FOUR,
  asr: FOUR,
  maghrib: 'O FQRSS FQRSS T FRSS T WXX',
  isha: FOUR,
  shafa: TWO,
  witr1: 'O FQRSS T WXX',
  joined: 'O FQRSS FQRSS FQRSS T WXX',
  separated: `${TWO} O FQRSS T WXX`,
};

test('three rakʿahs of Witr are 2 + 1 unless the user joins them', () => {
  expect(outline(build({ prayer: 'witr3' }))).toBe(OUTLINES.separated.replaceAll(' ', ''));
});

describe.each(TEMPLATE_IDS)('%s, with every option', (prayer) => {
  const cases = EVERY_OPTION.filter((each) => each.prayer === prayer).map((options) => ({
    options,
    steps: buildSteps(options),
  }));

  test('has its ruku, prostrations, tashahhuds and tasleems, in order', () => {
    for (const { options, steps } of cases) {
      const expected = OUTLINES[prayer === 'witr3' ? options.witr : prayer];
      expect(outline(steps)).toBe(expected.replaceAll(' ', ''));
    }
  });

  test('begins with the chosen preparations, and has an iqama only if obligatory', () => {
    const obligatory = !/shafa|witr/.test(prayer);
    for (const { options, steps } of cases) {
      const before = actions(steps).slice(0, actions(steps).indexOf('intention'));
      expect(before).toEqual([
        ...(options.wudu ? actions(WUDU_STEPS) : []),
        ...(options.qibla ? ['qibla'] : []),
        ...(options.iqama && obligatory ? ['iqama'] : []),
      ]);
    }
  });

  test('has the qunut only in Witr, after the rise from the last ruku', () => {
    for (const { options, steps } of cases) {
      const all = actions(steps);
      const found = all.flatMap((action, i) => (action === 'qunut' ? [i] : []));
      const wanted = options.qunut && prayer.startsWith('witr');
      expect(found).toEqual(wanted ? [all.lastIndexOf('tahmid') + 1] : []);
    }
  });

  test('says the takbir at every move but the rise from ruku', () => {
    const level = (posture) =>
      ({ tashahhud: 'sitting', qiyam: 'takbir', upright: 'itidal' })[posture] ?? posture;
    for (const { steps } of cases) {
      const moves = steps.filter(
        (step, i) =>
          step.rakah &&
          !/intention|tasleem/.test(step.posture) &&
          level(step.posture) !== level(steps[i - 1].posture),
      );
      expect(moves.map((step) => step.phrase)).toEqual(
        moves.map((step) => (step.posture === 'itidal' ? 'tasmi' : 'takbir')),
      );
    }
  });

  test('takes sujood sahw before the last tasleem and changes nothing else', () => {
    for (const { steps } of cases) {
      const amended = withSahw(steps, steps.length - 3);
      expect(outline(amended)).toBe(outline(steps).replace(/XX$/, 'SSXX'));
    }
  });
});

test('a rakʿah runs in the order that it is prayed', () => {
  const said = build({ prayer: 'witr1', surah: 108 }).map(
    ({ phrase, action, repeat }) => (phrase ?? action) + (repeat > 1 ? `×${repeat}` : ''),
  );
  expect(said.join(' ')).toBe(
    'intention takbir opening taawwudh 1:1 1:2 1:3 1:4 1:5 1:6 1:7 amin 1:1 108:1 108:2 108:3 ' +
      'takbir ruku×3 tasmi tahmid takbir sujood×3 takbir jalsa takbir sujood×3 ' +
      'takbir tashahhud salawat tasleem tasleem',
  );
});

test.each(SHORT_SURAHS)('surah %i is recited whole, after the basmala', (surah) => {
  const recited = build({ prayer: 'witr1', surah }).filter((step) => step.type === 'surah');
  const ayahs = Array.from({ length: surahOf(surah).ayahCount }, (_, i) => `${surah}:${i + 1}`);
  expect(recited.map((step) => step.phrase)).toEqual(['1:1', ...ayahs]);
});

test.each([
  ['fajr', 'aloud aloud'],
  ['dhuhr', 'quiet quiet quiet quiet'],
  ['asr', 'quiet quiet quiet quiet'],
  ['maghrib', 'aloud aloud quiet'],
  ['isha', 'aloud aloud quiet quiet'],
  ['shafa', 'either either'],
  ['witr1', 'either'],
  ['witr3', 'either either either'],
])('%s is recited: %s', (prayer, voices) => {
  const recited = build({ prayer }).filter((step) => step.recitation);
  const byRakah = new Set(recited.map((step) => `${step.rakah} ${step.recitation.voice}`));
  expect([...byRakah]).toEqual(voices.split(' ').map((voice, i) => `${i + 1} ${voice}`));
});

test('a separated Witr begins its third rakʿah anew', () => {
  const all = actions(build({ prayer: 'witr3', witr: 'separated' }));
  const end = all.indexOf('tasleemLeft');
  expect(all.slice(end + 1, end + 3)).toEqual(['newIntention', 'openingTakbir']);
});

test('wudu has its stages and counts', () => {
  expect(WUDU_STEPS.map(({ stage, repeat }) => stage + repeat).join(' ')).toBe(
    'intention1 bismillah1 hands3 mouth3 nose3 face3 rightArm3 leftArm3 head1 ears1 ' +
      'rightFoot3 leftFoot3 shahada1',
  );
});

describe('sujood sahw', () => {
  const fajr = build({ wudu: true });
  const witr = build({ prayer: 'witr3', witr: 'separated' });
  const firstEnd = actions(witr).indexOf('tasleemLeft');

  test('is two prostrations with a sitting after each, and a takbir at each move', () => {
    const added = withSahw(fajr, 0).slice(fajr.length - 2, -2);
    expect(added.map((step) => `${step.posture}:${step.phrase}`).join(' ')).toBe(
      'sujood:takbir sujood:sujood sitting:takbir sitting:jalsa ' +
        'sujood:takbir sujood:sujood sitting:takbir',
    );
    expect(added.every((step) => step.rakah === 2)).toBe(true);
  });

  test('is added once, wherever it is asked for again', () => {
    const once = withSahw(fajr, 20);
    once.forEach((_, index) => {
      expect(sahwStatus(once, index)).toBe('added');
      expect(withSahw(once, index)).toBe(once);
    });
  });

  test('is too late once the first tasleem is said', () => {
    expect(sahwStatus(fajr, fajr.length - 2)).toBe('possible');
    expect(sahwStatus(fajr, fajr.length - 1)).toBe('tooLate');
    expect(withSahw(fajr, fajr.length - 1)).toBe(fajr);
  });

  test('belongs to the part of a separated Witr in which it is asked for', () => {
    const endings = (steps) => outline(steps).match(/WS*XX/g);
    expect(endings(withSahw(witr, 5))).toEqual(['WSSXX', 'WXX']);
    expect(endings(withSahw(witr, firstEnd + 1))).toEqual(['WXX', 'WSSXX']);
    expect(sahwStatus(witr, firstEnd)).toBe('tooLate');
    const first = withSahw(witr, 5);
    expect(endings(withSahw(first, first.length - 2))).toEqual(['WSSXX', 'WSSXX']);
  });
});

describe('a link to the player', () => {
  test('carries every option', () => {
    for (const options of EVERY_OPTION) {
      expect(optionsFromLink(optionsToLink(options))).toEqual(options);
    }
  });

  test('needs only the prayer', () => {
    expect(optionsFromLink({ prayer: 'isha' })).toEqual({ ...DEFAULT_OPTIONS, prayer: 'isha' });
  });

  test.each([
    {},
    { prayer: 'sunrise' },
    { prayer: 'constructor' },
    { prayer: ['fajr', 'isha'] },
    { prayer: 'fajr', mode: 'fast' },
    { prayer: 'fajr', surah: '2' },
    { prayer: 'fajr', wudu: 'maybe' },
  ])('is refused when it is %j', (params) => {
    expect(optionsFromLink(params)).toBeUndefined();
  });
});
