import { startWatchdog } from '@/src/core/application/audio/watchdog';
import { observed } from '@/src/core/application/observed';
import { trackPath, type Track } from '@/src/core/domain/recitation/reciters';

import { fileNameOf, sweepDownloads, wholeDownload } from './downloadedFiles';
import { streamOf, type DownloadFolder, type RecitationHost } from './sources';

const STALL_SECONDS = 20;

type DownloadState =
  | { state: 'downloading'; percent: number }
  | { state: 'cached'; bytes: number }
  | { state: 'failed'; fault: 'transfer' | 'space' };

/** A track that has no entry is remote. */
export type Download = { track: Track } & DownloadState;

export type Downloads = ReturnType<typeof createDownloads>;

export function createDownloads(folder: DownloadFolder, host: RecitationHost | undefined) {
  /** By `trackPath`. */
  const entries = observed<Partial<Record<string, Download>>>({});
  const transfers = new Map<string, AbortController>();
  let attempts = 0;

  function show(track: Track, state: DownloadState | undefined) {
    const { [trackPath(track)]: _, ...others } = entries.get();
    entries.set(state ? { ...others, [trackPath(track)]: { track, ...state } } : others);
  }

  function abort(track: Track) {
    transfers.get(trackPath(track))?.abort();
    transfers.delete(trackPath(track));
  }

  async function transfer(track: Track, signal: AbortSignal) {
    // Its own name, since an aborted transfer may still be writing when the next one begins.
    const part = fileNameOf(track, `${++attempts}.part`);
    let bytes = 0;
    let percent = 0;
    const end = (state: DownloadState) => {
      if (signal.aborted) return;
      abort(track);
      show(track, state);
    };
    const watchdog = startWatchdog(STALL_SECONDS, () =>
      end({ state: 'failed', fault: 'transfer' }),
    );
    signal.addEventListener('abort', watchdog.stop);

    function onProgress(written: number) {
      watchdog.feed();
      const reached = Math.min(100, Math.floor((100 * written) / bytes));
      if (signal.aborted || reached === percent) return;
      percent = reached;
      show(track, { state: 'downloading', percent });
    }

    try {
      const { source, timings } = await streamOf(track, host);
      if (signal.aborted) return;
      bytes = timings.bytes;
      if (folder.freeBytes() < bytes) throw new Error('It does not fit.');
      folder.remove(fileNameOf(track, 'mp3'));
      folder.writeText(fileNameOf(track, 'json'), JSON.stringify(timings));
      await folder.fetchInto(part, source.uri, { signal, onProgress });
      if (signal.aborted) return;
      // A login page and a cut connection can both pass for success.
      if (folder.sizes().get(part) !== bytes) throw new Error('It is not the whole file.');
      folder.rename(part, fileNameOf(track, 'mp3'));
      end({ state: 'cached', bytes });
    } catch (error) {
      const missing = bytes - (folder.sizes().get(part) ?? 0);
      // Android counts the system's reserve as free, so there only the error may tell.
      const isFull = folder.freeBytes() < missing || String(error).includes('ENOSPC');
      end({ state: 'failed', fault: isFull ? 'space' : 'transfer' });
    } finally {
      folder.remove(part);
    }
  }

  function showFolder() {
    for (const { track, bytes } of sweepDownloads(folder)) {
      show(track, bytes ? { state: 'cached', bytes } : { state: 'failed', fault: 'transfer' });
    }
  }
  showFolder();

  return {
    entries,

    /** Starts or retries. */
    async start(track: Track) {
      const key = trackPath(track);
      if (transfers.has(key) || entries.get()[key]?.state === 'cached') return;
      const controller = new AbortController();
      transfers.set(key, controller);
      show(track, { state: 'downloading', percent: 0 });
      await transfer(track, controller.signal);
    },

    /** Cancels or deletes. */
    remove(track: Track) {
      abort(track);
      folder.remove(fileNameOf(track, 'mp3'));
      folder.remove(fileNameOf(track, 'json'));
      show(track, undefined);
    },

    removeAll() {
      transfers.forEach((controller) => controller.abort());
      transfers.clear();
      entries.set({});
      try {
        folder.removeAll();
      } catch (error) {
        showFolder();
        throw error;
      }
    },

    /** The downloaded track. One that has since been lost or damaged turns to failed. */
    soundOf(track: Track) {
      if (entries.get()[trackPath(track)]?.state !== 'cached') return undefined;
      const sound = wholeDownload(folder, track);
      if (!sound) show(track, { state: 'failed', fault: 'transfer' });
      return sound;
    },
  };
}
