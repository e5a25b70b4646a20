import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CLIPS } from './clipList';
import { joinSurah, mp3Of, type Frames } from './mp3';
import { beepWav } from './wav';

export const clipFileName = (key: string) => `${key.replace(':', '_')}.mp3`;

/** The surahs whose every ayah is at hand, each joined for the reader. */
function wholeSurahs(clips: Map<string, Frames>) {
  const ayahKeys = CLIPS.map(({ key }) => key).filter((key) => key.includes(':'));
  const basmala = clips.get('1:1');
  return [...new Set(ayahKeys.map((key) => parseInt(key)))].flatMap((surah) => {
    const ayahs = ayahKeys.filter((key) => parseInt(key) === surah).map((key) => clips.get(key));
    if (!basmala || !ayahs.every((ayah) => ayah !== undefined)) return [];
    return [{ surah, ...joinSurah(surah, basmala, ayahs) }];
  });
}

/** Writes the sounds, and the module through which the app bundles those that exist. */
export function writeClips(folder: string, clips: Map<string, Frames>) {
  const bundle = (name: string, data: Uint8Array) => {
    writeFileSync(join(folder, name), data);
    return `require('./${name}')`;
  };
  const clipLines = [...clips].map(
    ([key, frames]) => `  '${key}': ${bundle(clipFileName(key), mp3Of(frames))},`,
  );
  const surahLines = wholeSurahs(clips).map(
    ({ surah, mp3, timings }) =>
      `  ${surah}: { source: ${bundle(`surah_${surah}.mp3`, mp3)}, timings: ${JSON.stringify(timings)} },`,
  );
  const lines = [
    "import type { VerseTimings } from '@/src/core/domain/recitation/timings';",
    'export const BUNDLED_CLIPS: Partial<Record<string, number>> = {',
    `  beep: ${bundle('beep.wav', beepWav())},`,
    ...clipLines,
    '};',
    'export const BUNDLED_SURAHS: Partial<Record<number, { source: number; timings: VerseTimings }>> = {',
    ...surahLines,
    '};',
  ];
  writeFileSync(join(folder, 'index.ts'), `${lines.join('\n')}\n`);
}
