import { useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { locateUser } from '@/src/core/application/places/locate';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import type { NoFix } from '@/src/core/application/places/sources';

import { useNaming } from './useNaming';

/** "Use my location": finds the user and saves the place. */
export function useLocator() {
  const { position, clock } = useServices();
  const store = useStore();
  const naming = useNaming();
  const [locating, setLocating] = useState(false);

  async function locate(): Promise<'found' | NoFix> {
    const searchedBefore = searchedAt();
    setLocating(true);
    const spot = await locateUser(position, naming);
    setLocating(false);
    // Someone who tired of waiting and picked a city keeps that city.
    if (searchedAt() !== searchedBefore) return 'found';
    if (typeof spot === 'string') return spot;
    store.update(placeRecord, { ...spot, source: 'gps', updatedAt: clock.now() });
    return 'found';
  }

  function searchedAt() {
    const place = store.get(placeRecord);
    return place?.source === 'search' ? place.updatedAt : undefined;
  }

  return { locate, locating };
}
