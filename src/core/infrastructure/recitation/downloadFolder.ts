import { Directory, File, Paths } from 'expo-file-system';

import type { DownloadFolder } from '@/src/core/application/recitation/sources';

// Found afresh at each use, since iOS moves an app's folder when the app is updated.
const directory = () => new Directory(Paths.document, 'recitation');
const file = (name: string) => new File(directory(), name);

function removeIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const downloadFolder: DownloadFolder | undefined = {
  sizes() {
    const entries = directory().exists ? directory().list() : [];
    return new Map(entries.map(({ name, size }) => [name, size ?? 0]));
  },
  freeBytes: () => Paths.availableDiskSpace,
  uriOf: (name) => file(name).uri,
  readText: (name) => file(name).textSync(),
  writeText(name, text) {
    directory().create({ idempotent: true });
    file(name).write(text);
  },
  async fetchInto(name, url, { signal, onProgress }) {
    await File.downloadFileAsync(url, file(name), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
  rename: (name, newName) => file(name).rename(newName),
  remove: (name) => removeIfThere(file(name)),
  removeAll: () => removeIfThere(directory()),
};
