import { useState, type PropsWithChildren } from 'react';

import { useOnErase } from '@/hooks/useOnErase';
import { requiredContext } from '@/lib/requiredContext';
import { createDownloads, type Downloads } from '@/src/core/application/recitation/downloads';

import { useServices } from './ServicesProvider';

const [OpenContext, useOpenDownloads] =
  requiredContext<() => Downloads | undefined>('DownloadsProvider');

/** Undefined on the web, which only streams. */
export const useDownloads = () => useOpenDownloads()();

/** Lives at the root, so that a download goes on after the reader is left. */
export function DownloadsProvider({ children }: PropsWithChildren) {
  const { downloadFolder, recitationHost } = useServices();
  // Opened on first use, so that start-up reads no folder.
  const [open] = useState(() => {
    let downloads: Downloads | undefined;
    return () => downloadFolder && (downloads ??= createDownloads(downloadFolder, recitationHost));
  });
  useOnErase(() => open()?.removeAll());
  return <OpenContext value={open}>{children}</OpenContext>;
}
