// Builds the folder that the recitation host serves: one file per reciter and surah, with timings.
import { RECITERS, trackPath } from '@/src/core/domain/recitation/reciters';

import { HOST_FOLDER, writeTrack } from './audio/hostFolder';
import { chosenSurahs } from './audio/surahChoice';

const USAGE = `Usage: npm run recitation -- SURAHS

Builds ${HOST_FOLDER}/ for numbers and ranges (1 67 93-114), or for all (about 480 MB).
Surahs that are there already are kept. The ayahs come from the mirror in MEDIA_MIRROR where that
exists; set MEDIA_MIRROR=none to use the network.`;

async function main(words: string[]) {
  if (words.includes('--help') || words.includes('-h')) return console.log(USAGE);
  const surahs = chosenSurahs(words);
  if (surahs.length === 0) throw new Error('Name the surahs to build.');

  for (const { id } of RECITERS) {
    for (const surah of surahs) {
      const track = { reciterId: id, surah };
      await writeTrack(HOST_FOLDER, track);
      console.log(`${HOST_FOLDER}/${trackPath(track)}.mp3`);
    }
  }
  console.log(`Put ${HOST_FOLDER}/ on a static host, and build the app with RECITATION_HOST set.`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exit(1);
});
