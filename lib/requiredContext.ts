import { createContext, use } from 'react';

/** A context and the hook that reads it, which throws outside its provider. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | undefined>(undefined);
  function useValue(): T {
    const value = use(Context);
    if (value === undefined) throw new Error(`${name} is missing above this component`);
    return value;
  }
  return [Context, useValue] as const;
}
