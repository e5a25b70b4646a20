import { cityNear, type CityList } from '../../domain/places/cityList';
import { rankCities } from '../../domain/places/rankCities';
import type { CitySource } from './sources';

interface CityFiles {
  readList(): Promise<string>;
  readIndex(): Promise<string>;
  zoneAt: CitySource['zoneAt'];
}

/** Loads on first use and keeps the result; a failure is tried again. */
function loadOnce<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | undefined;
  return () =>
    (loading ??= load().catch((error) => {
      loading = undefined;
      throw error;
    }));
}

/** The source over the files that `scripts/content/cities.ts` writes. */
export function listedCities({ readList, readIndex, zoneAt }: CityFiles): CitySource {
  const list = loadOnce(async (): Promise<CityList> => JSON.parse(await readList()));
  const index = loadOnce(readIndex);
  const prepare = () => Promise.all([list(), index()]);
  return {
    prepare,
    searchCities: async (query) => rankCities(...(await prepare()), query),
    nearestCity: async (point) => cityNear(await list(), point),
    zoneAt,
  };
}
