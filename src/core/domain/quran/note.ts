import { countGraphemes } from 'unicode-segmenter/grapheme';

export const NOTE_LIMIT = 200;

/**
 * One character can carry any number of marks, so the stored size has a limit of its own.
 * It leaves room for a whole note of the longest emoji, which take 15 code units each.
 */
export const NOTE_CODE_UNIT_LIMIT = NOTE_LIMIT * 15;

/** Past what can be saved, so that text is refused with a message before any is cut. */
export const LONGEST_DRAFT = NOTE_CODE_UNIT_LIMIT + 1000;

/** Characters as a reader counts them: an emoji, or a letter with its vowel marks, is one. */
export const noteLength = (note: string) => countGraphemes(note.trim());

export function noteProblem(note: string): 'tooLong' | 'tooManyMarks' | undefined {
  // No character is shorter than a code unit, so thousands of stored notes need no counting.
  if (note.length <= NOTE_LIMIT) return undefined;
  if (noteLength(note) > NOTE_LIMIT) return 'tooLong';
  return note.trim().length > NOTE_CODE_UNIT_LIMIT ? 'tooManyMarks' : undefined;
}
