import { useEffect, useState } from 'react';

/** What `load` gives, read again when `load` changes. The last value stays until the next is in. */
export function useLoaded<T>(load: () => Promise<T>) {
  const [value, setValue] = useState<T>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    let wanted = true;
    load().then(
      (loaded) => wanted && setValue(loaded),
      () => wanted && setFailed(true),
    );
    return () => {
      wanted = false;
    };
  }, [load, failed]);

  return { value, failed, retry: () => setFailed(false) };
}
