import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import type { HeadingAccess } from '@/src/core/application/qibla/headingSource';

import { useOnForeground } from './useOnForeground';

/** The compass's permission, read again on a return from the settings or with a new GPS fix. */
export function useHeadingAccess(placedAt: number) {
  const { heading } = useServices();
  const [access, setAccess] = useState<HeadingAccess>();

  useEffect(() => void heading.access().then(setAccess), [heading, placedAt]);
  useOnForeground(() => void heading.access().then(setAccess));

  return { access, ask: () => void heading.askAccess().then(setAccess) };
}
