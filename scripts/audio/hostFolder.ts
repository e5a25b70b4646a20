import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { dirname, join } from 'node:path';
import sirv from 'sirv';

import { surahOf } from '@/src/core/domain/quran/surahs';
import { trackPath, type ReciterId, type Track } from '@/src/core/domain/recitation/reciters';

import { CLIPS } from './clipList';
import { readRecording } from './media';
import { joinSurah, type Frames } from './mp3';

export const HOST_FOLDER = 'recitation-host';

/** Where each reciter's ayahs lie, as `SSSAAA.mp3`, under the media mirror or address. */
const AYAH_FOLDERS: Record<ReciterId, string> = {
  'ibrahim-al-akhdar':
    'quranstatic/ibrahim-alakhdar-2/4452d796668fb68d6006d71eee03a4aa861ca479/audio',
};
const READS_AT_ONCE = 8;

type AyahReader = (track: Track, ayah: number) => Promise<Frames>;

const readSourceAyah: AyahReader = ({ reciterId, surah }, ayah) => {
  const name = [surah, ayah].map((number) => String(number).padStart(3, '0')).join('');
  const source = `${AYAH_FOLDERS[reciterId]}/${name}.mp3`;
  return readRecording(source, CLIPS.find((clip) => clip.source === source)?.sha256);
};

/** Writes a track's audio and timings, unless an earlier run has. */
export async function writeTrack(folder: string, track: Track, readAyah = readSourceAyah) {
  const path = join(folder, trackPath(track));
  if (existsSync(`${path}.json`) && existsSync(`${path}.mp3`)) return;

  const basmala = await readAyah({ ...track, surah: 1 }, 1);
  const ayahCount = surahOf(track.surah)?.ayahCount ?? 0;
  const ayahs: Frames[] = [];
  while (ayahs.length < ayahCount) {
    const length = Math.min(READS_AT_ONCE, ayahCount - ayahs.length);
    const reads = Array.from({ length }, (_, index) => readAyah(track, ayahs.length + index + 1));
    ayahs.push(...(await Promise.all(reads)));
  }

  const { mp3, timings } = joinSurah(track.surah, basmala, ayahs);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.mp3`, mp3);
  // Last, so that an interrupted run is never taken for a finished one.
  writeFileSync(`${path}.json`, JSON.stringify(timings));
}

/** Serves the folder to this computer alone, as a static host must: with ranges and CORS. */
export async function serveHostFolder(folder: string, port: number) {
  const serveFile = sirv(folder, { dev: true });
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Accept-Ranges', 'bytes');
    serveFile(request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
