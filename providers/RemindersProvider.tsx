import type { PropsWithChildren } from 'react';

export function RemindersProvider({ children }: PropsWithChildren) {
  return children;
}
