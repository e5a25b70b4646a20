// expo-file-system in memory, as Android behaves: a download writes straight to its target, leaves
// the stump when it fails, and has no timeout.
export const disk = {
  files: new Map(),
  folders: new Set(),
  capacity: Infinity,
  /** Counted as available, though only the system may write to it. */
  reserve: 0,
  transfers: [],
  reset() {
    Object.assign(this, {
      files: new Map(),
      folders: new Set(),
      capacity: 1e9,
      reserve: 0,
      transfers: [],
    });
  },
  names: () => [...disk.files.keys()].map((uri) => uri.split('/').pop()).sort(),
};

export const Paths = {
  document: { uri: 'file:///documents' },
  get availableDiskSpace() {
    return [...disk.files.values()].reduce((free, text) => free - text.length, disk.capacity);
  },
};

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }
  get exists() {
    return disk.folders.has(this.uri);
  }
  create() {
    disk.folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('No such folder');
    return disk.names().map((name) => new File(this, name));
  }
  delete() {
    if (!disk.folders.delete(this.uri)) throw new Error('No such folder');
    disk.files.clear();
  }
}

export class File {
  constructor(folder, name) {
    Object.assign(this, { folder, name, uri: `${folder.uri}/${name}` });
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  textSync() {
    if (!this.exists) throw new Error('No such file');
    return disk.files.get(this.uri);
  }
  write(text) {
    if (!this.folder.exists) throw new Error('No such folder');
    const room = Paths.availableDiskSpace - disk.reserve + this.size;
    disk.files.set(this.uri, text.slice(0, room));
    if (text.length > room) throw new Error('write failed: ENOSPC (No space left on device)');
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('No such file');
  }
  rename(name) {
    const target = new File(this.folder, name);
    if (target.exists) throw new Error('The destination exists');
    disk.files.set(target.uri, this.textSync());
    this.delete();
  }

  /** The test plays the server, through the entry that this adds to `disk.transfers`. */
  static downloadFileAsync(url, file, { signal, onProgress }) {
    return new Promise((resolve, reject) => {
      let body = '';
      const send = (bytes) => {
        try {
          file.write((body += 'x'.repeat(bytes)));
          onProgress({ bytesWritten: body.length, totalBytes: -1 });
        } catch (error) {
          reject(error);
        }
      };
      const transfer = { url, signal, send, end: resolve, reject, heedsAbort: true };
      signal.addEventListener('abort', () => transfer.heedsAbort && reject(new Error('Aborted')));
      disk.transfers.push(transfer);
    });
  }
}
