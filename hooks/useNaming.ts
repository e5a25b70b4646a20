import { useMemo } from 'react';

import { useDeviceRegion } from '@/providers/DeviceProvider';
import { useLanguage } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Naming } from '@/src/core/application/places/naming';

/** What it takes to give a city or a point its name and zone. */
export function useNaming(): Naming {
  const { cities } = useServices();
  const language = useLanguage();
  const phoneZone = useDeviceRegion().zoneName;
  return useMemo(() => ({ cities, language, phoneZone }), [cities, language, phoneZone]);
}
