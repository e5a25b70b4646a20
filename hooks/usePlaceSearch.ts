import { useEffect, useState } from 'react';

import { searchPlaces, type SearchOutcome } from '@/src/core/application/places/searchPlaces';
import { MIN_QUERY_LENGTH } from '@/src/core/domain/places/rankCities';

import { useNaming } from './useNaming';

const DEBOUNCE_MS = 400;

/** Searches once typing pauses. The last outcome stays until the next arrives. */
export function usePlaceSearch(typed: string) {
  const naming = useNaming();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ query: string; outcome: SearchOutcome }>();
  const query = typed.trim();
  const longEnough = query.length >= MIN_QUERY_LENGTH;
  if (!longEnough && answer) setAnswer(undefined);

  // The list loads while the user types. If that fails, the first search says so.
  useEffect(() => void naming.cities.prepare?.().catch(() => {}), [naming.cities]);

  useEffect(() => {
    if (!longEnough) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const outcome = await searchPlaces(query, naming);
      if (wanted) setAnswer({ query, outcome });
    }, DEBOUNCE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [query, longEnough, naming, attempt]);

  return {
    outcome: answer?.outcome,
    searching: longEnough && answer?.query !== query,
    retry() {
      setAnswer(undefined);
      setAttempt(attempt + 1);
    },
  };
}
