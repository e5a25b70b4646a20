/** Each id is a folder on the recitation host. The first reciter's short surahs are bundled. */
export const RECITERS = [{ id: 'ibrahim-al-akhdar', name: 'Ibrahim Al-Akhdar' }] as const;

export type ReciterId = (typeof RECITERS)[number]['id'];

export const BUNDLED_RECITER = RECITERS[0];

/** One reciter's reading of one surah. */
export interface Track {
  reciterId: ReciterId;
  surah: number;
}

/** Where a track lies on the host and among the downloads, less the extension. */
export const trackPath = ({ reciterId, surah }: Track) =>
  `${reciterId}/${String(surah).padStart(3, '0')}`;

export const reciterName = (id: ReciterId) =>
  (RECITERS.find((reciter) => reciter.id === id) ?? BUNDLED_RECITER).name;
