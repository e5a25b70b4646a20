import type { PropsWithChildren } from 'react';

export function PlaceProvider({ children }: PropsWithChildren) {
  return children;
}
