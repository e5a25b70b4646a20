import { View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Txt } from '@/components/ui/Txt';
import { useQuranTranslation } from '@/hooks/useQuranTranslation';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { surahName, type Surah } from '@/src/core/domain/quran/surahs';
import { opensWithBasmala } from '@/src/core/domain/quran/verses';

export function SurahOpening({ surah, basmala }: { surah: Surah; basmala: string }) {
  const t = useT();
  const language = useLanguage();
  const translation = useQuranTranslation();
  return (
    <View className="gap-2 border-b border-line p-4">
      <View className="flex-row flex-wrap items-center justify-end gap-x-4">
        <View className="max-w-full grow">
          <Txt variant="title">{surahName(surah.number, language)}</Txt>
          <Txt variant="small" tone="muted">
            {t('quran.verseCount', { count: surah.ayahCount })}
          </Txt>
        </View>
        <ArabicText tone="accent">{surah.nameAr}</ArabicText>
      </View>
      <Txt variant="caption" tone="muted">
        {translation.name}
      </Txt>
      {opensWithBasmala(surah.number) && (
        <ArabicText centred testID="basmala">
          {basmala}
        </ArabicText>
      )}
    </View>
  );
}
