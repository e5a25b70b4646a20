import { Platform } from 'react-native';

import type { RecitationHost } from '@/src/core/application/recitation/sources';
import { trackPath } from '@/src/core/domain/recitation/reciters';

const TIMINGS_TIMEOUT_MS = 10_000;

/** The folder that `npm run recitation` builds, at this address. */
export function staticHost(address: string): RecitationHost {
  const root = address.replace(/\/+$/, '');
  return {
    audioUrl: (track) => `${root}/${trackPath(track)}.mp3`,
    async timingsText(track) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), TIMINGS_TIMEOUT_MS);
      try {
        const response = await fetch(`${root}/${trackPath(track)}.json`, {
          signal: controller.signal,
          credentials: 'omit',
          // A phone's HTTP cache would list the surahs heard even after "Delete my data", and its
          // fetch ignores `cache`. In a browser this header would need a preflight.
          headers: Platform.OS === 'web' ? undefined : { 'Cache-Control': 'no-store' },
        });
        if (!response.ok) throw new Error(`HTTP ${response.status}`);
        return await response.text();
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
