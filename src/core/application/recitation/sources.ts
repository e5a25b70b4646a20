import type { SoundSource } from '@/src/core/application/audio/soundPlayer';
import { surahOf } from '@/src/core/domain/quran/surahs';
import type { Track } from '@/src/core/domain/recitation/reciters';
import { parseTimings, type VerseTimings } from '@/src/core/domain/recitation/timings';

/** A surah that is ready to play. */
export interface TimedSound {
  source: SoundSource;
  timings: VerseTimings;
}

export interface RecitationHost {
  audioUrl(track: Track): string;
  /** Rejects when the host refuses or is slow. */
  timingsText(track: Track): Promise<string>;
}

/** The app's one flat folder of downloads. */
export interface DownloadFolder {
  /** Each file's size by its name. */
  sizes(): Map<string, number>;
  freeBytes(): number;
  uriOf(name: string): string;
  readText(name: string): string;
  writeText(name: string, text: string): void;
  /** May leave part of the file behind when it rejects. */
  fetchInto(
    name: string,
    url: string,
    options: { signal: AbortSignal; onProgress(bytes: number): void },
  ): Promise<void>;
  rename(name: string, newName: string): void;
  /** Does nothing if the file is not there. */
  remove(name: string): void;
  removeAll(): void;
}

export interface RecitationServices {
  /** Undefined unless the app itself holds the track. */
  bundledRecitation(track: Track): { load(): Promise<TimedSound> } | undefined;
  /** Undefined in a build without a host. */
  recitationHost: RecitationHost | undefined;
  /** Undefined on the web, which only streams. */
  downloadFolder: DownloadFolder | undefined;
}

export const timingsFor = (track: Track, text: string) =>
  parseTimings(text, surahOf(track.surah)?.ayahCount ?? 0);

export async function streamOf(
  track: Track,
  host: RecitationHost | undefined,
): Promise<{ source: { uri: string }; timings: VerseTimings }> {
  if (!host) throw new Error('There is no recitation host.');
  const timings = timingsFor(track, await host.timingsText(track));
  return { source: { uri: host.audioUrl(track) }, timings };
}
