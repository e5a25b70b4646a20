import { BUNDLED_SURAHS } from '@/generated/clips';
import type { RecitationServices } from '@/src/core/application/recitation/sources';
import { BUNDLED_RECITER } from '@/src/core/domain/recitation/reciters';

import { seekableAsset } from './seekableAsset';

export const bundledRecitation: RecitationServices['bundledRecitation'] = (track) => {
  const bundled = track.reciterId === BUNDLED_RECITER.id ? BUNDLED_SURAHS[track.surah] : undefined;
  return (
    bundled && { load: async () => ({ ...bundled, source: await seekableAsset(bundled.source) }) }
  );
};
