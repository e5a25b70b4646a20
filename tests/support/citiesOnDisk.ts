import { readFile } from 'node:fs/promises';
import zoneLookup from '@photostructure/tz-lookup';

import { listedCities } from '@/src/core/application/places/listedCities';

/** The app's city source, reading the generated files as Node does. */
export const citiesOnDisk = () =>
  listedCities({
    readList: () => readFile('generated/cities/list.txt', 'utf8'),
    readIndex: () => readFile('generated/cities/index.txt', 'utf8'),
    zoneAt: async ({ lat, lon }) => zoneLookup(lat, lon),
  });
