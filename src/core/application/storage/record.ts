import * as v from 'valibot';

/** One stored JSON value: its key, its shape and what it is before anything is stored. */
export interface StoredRecord<T> {
  key: string;
  schema: v.GenericSchema<unknown, T>;
  initial: T;
  /** Step n turns version n + 1 into version n + 2. */
  migrations?: ((data: unknown) => unknown)[];
}

export const defineRecord = <T>(
  record: StoredRecord<T> & { initial: NoInfer<T> },
): StoredRecord<T> => record;

const versionOf = (record: StoredRecord<unknown>) => (record.migrations?.length ?? 0) + 1;

export const encodeRecord = <T>(record: StoredRecord<T>, data: T) =>
  JSON.stringify({ version: versionOf(record), data });

/** Reads all that can be read; `whole` is false when anything had to be left out. */
export function decodeRecord<T>(
  record: StoredRecord<T>,
  text: string,
): { value: T; whole: boolean } {
  try {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    if (Number.isInteger(version) && version >= 1 && version <= versionOf(record)) {
      const steps = record.migrations?.slice(version - 1) ?? [];
      return salvage(
        record,
        steps.reduce((old, step) => step(old), data),
      );
    }
  } catch {
    // Cut short or not ours: the same as a version that we don't know.
  }
  return { value: record.initial, whole: false };
}

const MOST_REPAIRS = 500;

function salvage<T>({ schema, initial }: StoredRecord<T>, stored: unknown) {
  let data = stored;
  for (let repairs = 0; repairs <= MOST_REPAIRS; repairs++) {
    const result = v.safeParse(schema, data, { abortEarly: true });
    if (result.success)
      return { value: result.output, whole: !repairs && holdsAll(result.output, stored) };
    const { path = [] } = result.issues[0];
    data = withoutFault(
      data,
      initial,
      path.map(({ key }) => key as PropertyKey),
    );
  }
  return { value: initial, whole: false };
}

const isObject = (value: unknown): value is Record<PropertyKey, unknown> =>
  typeof value === 'object' && value !== null;

/** A schema drops the fields that it does not know, and replaces those under `v.fallback`, silently. */
const holdsAll = (read: unknown, stored: unknown): boolean =>
  isObject(read) && isObject(stored)
    ? Object.keys(stored).every((key) => holdsAll(read[key], stored[key]))
    : read === stored;

/** An object that breaks a rule across its fields may only lack one, such as a bad one just dropped. */
function completed(data: unknown, initial: unknown) {
  if (!isObject(data) || !isObject(initial) || Array.isArray(data)) return initial;
  return Object.keys(initial).some((key) => !(key in data)) ? { ...initial, ...data } : initial;
}

/** Drops the bad item of a list, or puts a bad field back to its initial value. */
function withoutFault(data: unknown, initial: unknown, [step, ...rest]: PropertyKey[]): unknown {
  if (step === undefined) return completed(data, initial);
  if (!isObject(data)) return initial;
  if (Array.isArray(data))
    return typeof step === 'number' ? data.filter((_, index) => index !== step) : initial;
  if (isObject(initial) && step in initial) {
    const repaired = withoutFault(data[step], initial[step], rest);
    return repaired === data[step] ? initial : { ...data, [step]: repaired };
  }
  if (!(step in data)) return initial;
  return Object.fromEntries(Object.entries(data).filter(([key]) => key !== step));
}
