import CodecParser, { type CodecFrame } from 'codec-parser';

import type { VerseTimings } from '@/src/core/domain/recitation/timings';

export type Frames = CodecFrame[];

const isEncoderHeader = (frame: CodecFrame) =>
  /Xing|Info|VBRI/.test(Buffer.from(frame.data.subarray(0, 44)).toString('latin1'));

/** The sound frames of an MP3, without tags or the header that states the uncut file's length. */
export function framesOf(mp3: Uint8Array): Frames {
  return new CodecParser<CodecFrame>('audio/mpeg', { enableFrameCRC32: false })
    .parseAll(mp3)
    .filter((frame, index) => index > 0 || !isEncoderHeader(frame));
}

export const mp3Of = (frames: Frames) => Buffer.concat(frames.map((frame) => frame.data));

const secondsOf = (frames: Frames) =>
  frames.reduce((sum, frame) => sum + frame.samples / frame.header.sampleRate, 0);

/** Cuts on whole frames, outwards, so that nothing is encoded again and no word is shortened. */
export function cutFrames(frames: Frames, fromSeconds = 0, toSeconds = Infinity): Frames {
  const each = secondsOf(frames.slice(0, 1));
  return frames.slice(Math.floor(fromSeconds / each), Math.ceil(toSeconds / each));
}

/** One file for a surah. The basmala is ayah 1 of Al-Fatiha, and At-Tawbah has none. */
export function joinSurah(surah: number, basmala: Frames, ayahs: Frames[]) {
  const opening = surah === 1 || surah === 9 ? [] : basmala;
  const frames = [opening, ...ayahs].flat();
  // Android finds a moment in an MP3 by its byte offset, which is exact only at one rate.
  if (new Set(frames.map(({ header }) => `${header.sampleRate} ${header.bitrate}`)).size > 1) {
    throw new Error(`The ayahs of surah ${surah} differ in sample rate or bit rate.`);
  }

  const round = (seconds: number) => Math.round(seconds * 1000) / 1000;
  let elapsed = secondsOf(opening);
  const starts = ayahs.map((ayah, index) => {
    const start = index === 0 ? 0 : round(elapsed);
    elapsed += secondsOf(ayah);
    return start;
  });
  const mp3 = mp3Of(frames);
  const timings: VerseTimings = { bytes: mp3.length, seconds: round(elapsed), starts };
  return { mp3, timings };
}
