import list from './clips.json';

interface Clip {
  /** A path under the media mirror or address, or './…' for a file of the owner's. */
  source: string;
  sha256: string;
  fromSeconds?: number;
  toSeconds?: number;
  words?: string;
}

/** `null` is a slot: a phrase that awaits a recording, and is spoken by the device until then. */
export const CLIPS = Object.entries<Clip | null>(list).flatMap(([key, clip]) =>
  clip ? [{ key, ...clip }] : [],
);
