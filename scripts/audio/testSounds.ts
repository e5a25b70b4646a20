// Sound for the browser tests: the recordings where they are at hand, and tones where they are not.
import { existsSync, readFileSync, rmSync } from 'node:fs';

import { BUNDLED_RECITER } from '@/src/core/domain/recitation/reciters';

import { CLIPS } from './clipList';
import { writeTrack } from './hostFolder';
import { MEDIA_MIRROR } from './media';
import { framesOf } from './mp3';
import { toneFrames } from './tone';
import { clipFileName, writeClips } from './writeClips';

const HOSTED_SURAH = 94;

export function writeTestClips(folder: string) {
  const clips = CLIPS.map(({ key }) => {
    const file = `generated/clips/${clipFileName(key)}`;
    return [key, existsSync(file) ? framesOf(readFileSync(file)) : toneFrames(2)] as const;
  });
  writeClips(folder, new Map(clips));
}

/** A host with one surah, so that every other is missing from it. It never uses the network. */
export async function writeTestHost(folder: string) {
  rmSync(folder, { recursive: true, force: true });
  const track = { reciterId: BUNDLED_RECITER.id, surah: HOSTED_SURAH };
  await writeTrack(folder, track, existsSync(MEDIA_MIRROR) ? undefined : async () => toneFrames(4));
}
