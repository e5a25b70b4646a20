// Fetches, verifies and cuts the recordings of `scripts/audio/clips.json`. None is committed.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CLIPS } from '../audio/clipList';
import { readRecording } from '../audio/media';
import { cutFrames, type Frames } from '../audio/mp3';
import { notificationWav } from '../audio/wav';
import { writeClips } from '../audio/writeClips';
import type { ContentJob } from '../content';

export const job: ContentJob = {
  inputs: ['clips.json', 'clipList.ts', 'media.ts', 'mp3.ts', 'wav.ts', 'writeClips.ts'].map(
    (file) => `scripts/audio/${file}`,
  ),

  async build(folder) {
    const clips = new Map<string, Frames>();
    const faults: string[] = [];
    const results = await Promise.allSettled(
      CLIPS.map(({ source, sha256 }) => readRecording(source, sha256)),
    );
    for (const [index, { key, fromSeconds, toSeconds }] of CLIPS.entries()) {
      const result = results[index]!;
      if (result.status === 'rejected') faults.push((result.reason as Error).message);
      else clips.set(key, cutFrames(result.value, fromSeconds, toSeconds));
    }

    writeClips(folder, clips);
    const shortAdhan = clips.get('adhan_notification');
    if (shortAdhan) {
      writeFileSync(join(folder, 'adhan_notification.wav'), await notificationWav(shortAdhan));
    }
    if (faults.length === 0) return;

    const problem = `${faults.length} of ${CLIPS.length} recordings are missing. ${faults[0]}`;
    const remedy = 'Connect to the internet or set MEDIA_MIRROR, then run `npm run content`.';
    if (process.env.RELEASE === '1') throw new Error(`${problem}\nA release needs all. ${remedy}`);
    console.warn(`${problem}\nThe app works without them. ${remedy}`);
    return 'partial';
  },
};
