/** The `.json` file beside a surah's `.mp3`. */
export interface VerseTimings {
  /** The size of the audio file, by which a download is known to be whole. */
  bytes: number;
  seconds: number;
  /** When each ayah begins. The first is 0, so the basmala counts as part of ayah 1. */
  starts: number[];
}
