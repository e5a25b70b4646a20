import { decodeRecord, encodeRecord, type StoredRecord } from './record';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  /** Tells of what a browser's other tabs write. The key is null when all is cleared at once. */
  watchOthers?(onChange: (key: string | null, text: string | null) => void): () => void;
}

/** A part of the app that holds data outside the store. */
interface Eraser {
  cleanUp(): unknown;
  /** The erase has failed, and the app goes on with the data that it had. */
  resume(): void;
}

export type StorageTrouble = 'damaged' | 'unreadable' | 'unsaved';
export type Change<T> = T | ((current: T) => T);
export type RecordStore = Awaited<ReturnType<typeof openRecordStore>>;

export const KEY_PREFIX = 'prayer-guide/';
const SET_ASIDE = 'set-aside/';

const ownKeys = async (storage: KeyValueStorage) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));

/** Every stored text by key. A failed read is an Error, so that nothing is written over it. */
async function readAll(storage: KeyValueStorage) {
  const texts = new Map<string, string | null | Error>();
  // One read a key: on Android a single oversized value fails a whole batch.
  await Promise.all(
    (await ownKeys(storage)).map(async (key) =>
      texts.set(
        key.slice(KEY_PREFIX.length),
        await storage.getItem(key).catch(() => new Error(key)),
      ),
    ),
  );
  return texts;
}

/** Holds the records in memory, decodes each on first use and writes changes in order. */
export async function openRecordStore(storage: KeyValueStorage) {
  const texts = await readAll(storage).catch(() => undefined);
  const values = new Map<string, unknown>();
  const listeners = new Set<() => void>();
  const erasers = new Set<Eraser>();
  const troubles = new Set<StorageTrouble>();
  // In order of arrival, so a damaged value is copied aside before its key is written again.
  const unsaved = new Map<string, () => string>();
  let writing = Promise.resolve();
  let closed = false;

  const announce = () => listeners.forEach((listener) => listener());
  const isUnreadable = (key: string) => !texts || texts.get(key) instanceof Error;

  function report(trouble: StorageTrouble) {
    troubles.add(trouble);
    // Later, since a first read happens while a screen is being drawn.
    void Promise.resolve().then(announce);
  }

  function save() {
    writing = writing.then(async () => {
      for (const [key, encode] of unsaved) {
        if (closed) return;
        try {
          await storage.setItem(KEY_PREFIX + key, encode());
          if (unsaved.get(key) === encode) unsaved.delete(key);
        } catch {
          report('unsaved');
          if (key.startsWith(SET_ASIDE)) return;
        }
      }
    });
    return writing;
  }

  function setAside(key: string, text: string) {
    let copy = 1;
    const keyOfCopy = () => `${SET_ASIDE}${key}/${copy}`;
    for (; texts?.has(keyOfCopy()); copy++) if (texts.get(keyOfCopy()) === text) return;
    texts?.set(keyOfCopy(), text);
    unsaved.set(keyOfCopy(), () => text);
    report('damaged');
    void save();
  }

  function load<T>(record: StoredRecord<T>): T {
    const text = texts?.get(record.key);
    if (isUnreadable(record.key)) report('unreadable');
    if (typeof text !== 'string') return record.initial;
    const { value, whole } = decodeRecord(record, text);
    if (!whole) setAside(record.key, text);
    return value;
  }

  function get<T>(record: StoredRecord<T>): T {
    if (!values.has(record.key)) values.set(record.key, load(record));
    return values.get(record.key) as T;
  }

  return {
    get,

    update<T>(record: StoredRecord<T>, change: Change<T>) {
      const current = get(record);
      const next = typeof change === 'function' ? (change as (current: T) => T)(current) : change;
      if (closed || next === current) return;
      values.set(record.key, next);
      if (isUnreadable(record.key)) report('unsaved');
      else unsaved.set(record.key, () => encodeRecord(record, next));
      announce();
      void save();
    },

    /** Writes whatever is still unsaved; a failure is reported as trouble. */
    save,

    /** Takes over another tab's change, which the next write from here would otherwise undo. */
    adopt(storedKey: string | null, text: string | null) {
      if (storedKey !== null && !storedKey.startsWith(KEY_PREFIX)) return;
      if (storedKey === null || text === null) {
        // Only an erase removes a key, so the others are about to go too.
        [texts, values, unsaved].forEach((held) => held?.clear());
      } else {
        const key = storedKey.slice(KEY_PREFIX.length);
        texts?.set(key, text);
        if (!unsaved.has(key)) values.delete(key);
      }
      announce();
    },

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** What the user has not yet been told. */
    takeTroubles() {
      const taken = [...troubles];
      troubles.clear();
      return taken;
    },

    /** From the start of an erase, and for good unless it fails. */
    isClosed: () => closed,

    onErase(eraser: Eraser) {
      erasers.add(eraser);
      return () => void erasers.delete(eraser);
    },

    /** Removes everything and closes the store, so that a late write can't bring anything back. */
    async erase() {
      closed = true;
      const outcomes = await Promise.allSettled([...erasers].map(async (one) => one.cleanUp()));
      await writing;
      try {
        if (outcomes.some(({ status }) => status === 'rejected')) throw new Error('Not erased');
        await storage.multiRemove(await ownKeys(storage));
      } catch (error) {
        closed = false;
        erasers.forEach((one) => one.resume());
        void save();
        throw error;
      }
    },
  };
}
