import type { PropsWithChildren } from 'react';

export function DownloadsProvider({ children }: PropsWithChildren) {
  return children;
}
