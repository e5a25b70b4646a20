export interface Observed<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

/** A value that React can follow with `useSyncExternalStore`. */
export function observed<T>(value: T): Observed<T> & { set(next: T): void } {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(next) {
      if (next === value) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
  };
}
