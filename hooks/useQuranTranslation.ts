import { useLanguage } from '@/providers/LanguageProvider';
import { translationRecord } from '@/src/core/application/quran/readerRecords';
import { translationFor } from '@/src/core/domain/quran/translations';

import { useRecord } from './useRecord';

export function useQuranTranslation() {
  const [chosenId] = useRecord(translationRecord);
  return translationFor(useLanguage(), chosenId);
}
