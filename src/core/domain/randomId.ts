/** A version 4 UUID. A browser has no randomUUID on plain HTTP, and these ids guard nothing. */
export const randomId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
