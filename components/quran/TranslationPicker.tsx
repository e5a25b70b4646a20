import { Picker } from '@/components/ui/Picker';
import { useRecord } from '@/hooks/useRecord';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { translationRecord } from '@/src/core/application/quran/readerRecords';
import { translationFor, TRANSLATIONS } from '@/src/core/domain/quran/translations';

export function TranslationPicker() {
  const t = useT();
  const language = useLanguage();
  const [chosenId, choose] = useRecord(translationRecord);
  const inLanguage = TRANSLATIONS.some((translation) => translation.language === language);
  return (
    <Picker
      icon="book-open"
      label={t('quran.translation.label')}
      note={inLanguage ? undefined : t('quran.translation.noneInLanguage')}
      options={TRANSLATIONS.map(({ id, name }) => ({ value: id, label: name }))}
      value={translationFor(language, chosenId).id}
      onChange={(id) => choose(id)}
    />
  );
}
