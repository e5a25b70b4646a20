import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';

import { useNaming } from '@/hooks/useNaming';
import { useOnForeground } from '@/hooks/useOnForeground';
import { followUser } from '@/src/core/application/places/locate';
import { namesOf } from '@/src/core/application/places/naming';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import type { Place } from '@/src/core/domain/places/place';

import { useServices } from './ServicesProvider';
import { useStore } from './StoreProvider';

/** Keeps the saved place current: it follows a user who travels, and a change of language. */
export function PlaceProvider({ children }: PropsWithChildren) {
  const { position, clock } = useServices();
  const store = useStore();
  const naming = useNaming();
  const namedIn = useRef(naming.language);

  async function revise(changesTo: (place: Place) => Promise<Partial<Place> | undefined>) {
    const place = store.get(placeRecord);
    const changes = place && (await changesTo(place).catch(() => undefined));
    if (!changes) return;
    // A place that the user has chosen meanwhile stands.
    store.update(placeRecord, (current) =>
      current?.updatedAt === place.updatedAt ? { ...current, ...changes } : current,
    );
  }

  const follow = () =>
    revise(async (place) => {
      const spot = await followUser(place, clock.now(), position, naming);
      return spot && { ...spot, updatedAt: clock.now() };
    });
  const followOnOpen = useEffectEvent(follow);
  useEffect(() => void followOnOpen(), []);
  useOnForeground(follow);

  useEffect(() => {
    if (namedIn.current === naming.language) return;
    namedIn.current = naming.language;
    void revise((place) => namesOf(place, naming));
  });

  return children;
}
