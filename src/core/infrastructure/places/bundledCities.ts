/* eslint-disable @typescript-eslint/no-require-imports -- Metro finds asset files by `require`. */
import { listedCities } from '@/src/core/application/places/listedCities';

import { readTextAsset } from '../assets/readTextAsset';

export const bundledCities = listedCities({
  readList: () => readTextAsset(require('@/generated/cities/list.txt')),
  readIndex: () => readTextAsset(require('@/generated/cities/index.txt')),
  zoneAt: async ({ lat, lon }) => (await import('@photostructure/tz-lookup')).default(lat, lon),
});
