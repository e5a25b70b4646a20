// The folder is the only record of what is downloaded, so no list can disagree with it. A track's
// timings are written first, and its audio takes its name only once it is whole.
import { SURAHS } from '@/src/core/domain/quran/surahs';
import { RECITERS, trackPath, type Track } from '@/src/core/domain/recitation/reciters';

import { timingsFor, type DownloadFolder, type TimedSound } from './sources';

export const fileNameOf = (track: Track, extension: string) =>
  `${trackPath(track).replace('/', '_')}.${extension}`;

/** The track, if its timings can be read and its audio has the size that they state. */
export function wholeDownload(folder: DownloadFolder, track: Track, sizes = folder.sizes()) {
  try {
    const audio = fileNameOf(track, 'mp3');
    const timings = timingsFor(track, folder.readText(fileNameOf(track, 'json')));
    const sound: TimedSound = { source: { uri: folder.uriOf(audio) }, timings };
    return sizes.get(audio) === timings.bytes ? sound : undefined;
  } catch {
    return undefined;
  }
}

/** Lists the downloads of earlier runs, with a size if whole, and deletes what a killed app left. */
export function sweepDownloads(folder: DownloadFolder) {
  const sizes = folder.sizes();
  const strays = new Set(sizes.keys());
  const found = RECITERS.flatMap(({ id }) =>
    SURAHS.map(({ number }): Track => ({ reciterId: id, surah: number })),
  )
    .filter((track) => strays.delete(fileNameOf(track, 'json')))
    .map((track) => {
      const bytes = wholeDownload(folder, track, sizes)?.timings.bytes;
      if (bytes) strays.delete(fileNameOf(track, 'mp3'));
      return { track, bytes };
    });
  strays.forEach((name) => folder.remove(name));
  return found;
}
