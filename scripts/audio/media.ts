import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { framesOf, type Frames } from './mp3';

export const MEDIA_MIRROR = process.env.MEDIA_MIRROR ?? '../shared/media';
const MEDIA_URL = process.env.MEDIA_URL ?? 'https://raw.githubusercontent.com';

/** A server that sends nothing for this long is taken to be out of reach. */
const SILENCE_MS = 5000;

async function download(url: string) {
  const controller = new AbortController();
  const silence = setTimeout(() => controller.abort(new Error('no answer')), SILENCE_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
    const chunks: Uint8Array[] = [];
    for await (const chunk of response.body) {
      chunks.push(chunk);
      silence.refresh();
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(silence);
  }
}

/** Reads a source recording from the mirror where there is one, and otherwise from the network. */
export async function readRecording(source: string, sha256?: string): Promise<Frames> {
  const isOwnFile = source.startsWith('./');
  const isLocal = isOwnFile || existsSync(MEDIA_MIRROR);
  const place = isOwnFile
    ? source
    : isLocal
      ? join(MEDIA_MIRROR, source)
      : `${MEDIA_URL}/${source}`;
  try {
    const mp3 = await (isLocal ? readFile(place) : download(place));
    if (sha256 && createHash('sha256').update(mp3).digest('hex') !== sha256) {
      throw new Error('wrong checksum');
    }
    const frames = framesOf(mp3);
    if (frames.length === 0) throw new Error('not an MP3');
    return frames;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Could not read ${place} (${code === 'ENOENT' ? 'no such file' : message}).`);
  }
}
