import * as volumes from '@/generated/quran/volumes';
import { quranTextFrom, type QuranText } from '@/src/core/application/quran/quranText';
import { randomId } from '@/src/core/domain/randomId';

import { readTextAsset } from '../assets/readTextAsset';
import { shareText } from './shareText';

let bundled: QuranText | undefined;

// Built on first use, so that start-up does not register the text's files.
const quranText: QuranText = {
  read: (surah, translation) =>
    (bundled ??= quranTextFrom(volumes, readTextAsset)).read(surah, translation),
};

export const quranServices = { quranText, shareText, newBookmarkId: randomId };
