import * as volumes from '@/generated/quran/volumes';
import { quranTextFrom, type QuranText } from '@/src/core/application/quran/quranText';

import { readTextAsset } from '../assets/readTextAsset';

let bundled: QuranText | undefined;

// Built on first use, so that start-up does not register the text's files.
export const bundledQuran: QuranText = {
  read: (surah, translation) =>
    (bundled ??= quranTextFrom(volumes, readTextAsset)).read(surah, translation),
};
