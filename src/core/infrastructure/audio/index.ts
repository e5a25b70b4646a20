import { BUNDLED_SURAHS } from '@/generated/clips';
import type { RecitationServices } from '@/src/core/application/recitation/sources';
import { BUNDLED_RECITER } from '@/src/core/domain/recitation/reciters';

import { configuredHost } from '../recitation/configuredHost';
import { downloadFolder } from '../recitation/downloadFolder';
import { seekableAsset } from '../recitation/seekableAsset';
import { staticHost } from '../recitation/staticHost';
import { createDeviceAudio } from './deviceAudio';

const recitationServices: RecitationServices = {
  bundledRecitation({ reciterId, surah }) {
    const bundled = reciterId === BUNDLED_RECITER.id ? BUNDLED_SURAHS[surah] : undefined;
    return (
      bundled && { load: async () => ({ ...bundled, source: await seekableAsset(bundled.source) }) }
    );
  },
  recitationHost: configuredHost ? staticHost(configuredHost) : undefined,
  downloadFolder,
};

export const audioServices = { ...createDeviceAudio(), ...recitationServices };
