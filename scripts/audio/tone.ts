import { framesOf, type Frames } from './mp3';

/** MPEG-2 layer III, 32 kbps, 22.05 kHz, mono: the format of the recitation. */
const HEADER = 'fff340c0';
const FRAME_BYTES = 104;
const FRAME_SECONDS = 576 / 22_050;

const bits = (value: number, width: number) => value.toString(2).padStart(width, '0');

/** One frame whose spectrum is a single line near 400 Hz. No encoder is needed for that. */
function toneFrame() {
  const spectrum = `${'1111'.repeat(5)}01110`;
  const sideInfo = [
    bits(0, 9), // no bit reservoir
    bits(spectrum.length, 12),
    bits(0, 9), // no large values
    bits(190, 8), // gain
    bits(0, 33), // no scale factors, long blocks
    '1', // the fixed-width table for small values
  ];
  const bytes = [...sideInfo, spectrum].join('').match(/.{1,8}/g) ?? [];
  const body = Buffer.from(bytes.map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
  return Buffer.concat([Buffer.from(HEADER, 'hex'), body], FRAME_BYTES);
}

/** A quiet hum that stands in for a recording. Only tests use it. */
export const toneFrames = (seconds: number): Frames =>
  framesOf(Buffer.concat(Array(Math.round(seconds / FRAME_SECONDS)).fill(toneFrame())));
