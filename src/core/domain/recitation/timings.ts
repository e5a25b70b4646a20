import * as v from 'valibot';

const timingsSchema = v.object({
  /** The size of the audio file, by which a download is known to be whole. */
  bytes: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  seconds: v.pipe(v.number(), v.finite()),
  /** When each ayah begins. The first is 0, so the basmala counts as part of ayah 1. */
  starts: v.array(v.pipe(v.number(), v.minValue(0))),
});

/** The `.json` file beside a surah's `.mp3`. */
export type VerseTimings = v.InferOutput<typeof timingsSchema>;

/** Throws on anything but the timings of a surah of this length: a login page, another surah. */
export function parseTimings(text: string, ayahCount: number): VerseTimings {
  const timings = v.parse(timingsSchema, JSON.parse(text));
  const { starts, seconds } = timings;
  const isInOrder = starts.every((start, index) => start < (starts[index + 1] ?? seconds));
  if (starts.length !== ayahCount || !isInOrder) throw new Error('The timings do not fit.');
  return timings;
}

/** A player that was sent to an ayah's start may report a moment just before it. */
const SEEK_TOLERANCE_SECONDS = 0.05;

export function ayahAtSecond({ starts }: VerseTimings, seconds: number): number {
  const next = starts.findIndex((start) => start > seconds + SEEK_TOLERANCE_SECONDS);
  return next === -1 ? starts.length : Math.max(1, next);
}
