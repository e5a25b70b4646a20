import type { QuranTranslation } from '@/src/core/domain/quran/translations';
import { verseTitle, type VerseText } from '@/src/core/domain/quran/verses';

/** 'offered' once the system's share sheet has had the text, whatever the user did there. */
export type ShareText = (text: string) => Promise<'offered' | 'copied'>;

export const verseAsMessage = (verse: VerseText, translation: QuranTranslation) =>
  `${verse.arabic}\n\n${verse.translation}\n\n${verseTitle(verse, translation.language)} (${translation.name})`;
