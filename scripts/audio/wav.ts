import { MPEGDecoder } from 'mpg123-decoder';
import { WaveFile } from 'wavefile';

import type { Frames } from './mp3';

/** iOS plays its default tone in place of a notification sound of 30 s or more. */
const LONGEST_NOTIFICATION_SECONDS = 29.9;
const FADE_SECONDS = 0.2;

function wavOf(samples: Float32Array, sampleRate: number) {
  const wav = new WaveFile();
  const pcm = Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * 32767);
  wav.fromScratch(1, sampleRate, '16', pcm);
  return wav.toBuffer();
}

/** Linear PCM, since iOS takes no MP3 as a notification sound. */
export async function notificationWav(frames: Frames) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decodeFrames(frames.map((frame) => frame.data));
  decoder.free();

  const kept = channelData[0]!.subarray(0, LONGEST_NOTIFICATION_SECONDS * sampleRate);
  const fade = (index: number) => Math.min(1, (kept.length - index) / (FADE_SECONDS * sampleRate));
  return wavOf(
    kept.map((sample, index) => sample * fade(index)),
    sampleRate,
  );
}

/** Two soft rising notes. */
export function beepWav() {
  const sampleRate = 22_050;
  const note = (hertz: number, age: number) =>
    age < 0
      ? 0
      : Math.sin(2 * Math.PI * hertz * age) * Math.min(1, age / 0.01) * Math.exp(-6 * age);
  const samples = Float32Array.from({ length: 1.4 * sampleRate }, (_, index) => {
    const seconds = index / sampleRate;
    return 0.6 * (note(784, seconds) + note(1047, seconds - 0.3));
  });
  return wavOf(samples, sampleRate);
}
