import { BUNDLED_SURAHS } from '@/generated/clips';
import type { RecitationServices } from '@/src/core/application/recitation/sources';
import { BUNDLED_RECITER } from '@/src/core/domain/recitation/reciters';

import { configuredHost } from '../recitation/configuredHost';
import { downloadFolder } from '../recitation/downloadFolder';
import { staticHost } from '../recitation/staticHost';
import { createDeviceAudio } from './deviceAudio';

const recitationServices: RecitationServices = {
  bundledRecitation: ({ reciterId, surah }) =>
    reciterId === BUNDLED_RECITER.id ? BUNDLED_SURAHS[surah] : undefined,
  recitationHost: configuredHost ? staticHost(configuredHost) : undefined,
  downloadFolder,
};

export const audioServices = { ...createDeviceAudio(), ...recitationServices };
