import type { DownloadFolder } from '@/src/core/application/recitation/sources';

/** The web app only streams. */
export const downloadFolder: DownloadFolder | undefined = undefined;
