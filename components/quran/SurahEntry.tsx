import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Txt } from '@/components/ui/Txt';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { surahName, type Surah } from '@/src/core/domain/quran/surahs';

import { useOpenReader } from './quranLinks';

export const SurahEntry = memo(function SurahEntry({ surah }: { surah: Surah }) {
  const t = useT();
  const language = useLanguage();
  const openReader = useOpenReader();
  return (
    <Pressable
      role="button"
      testID={`surah-${surah.number}`}
      onPress={() => openReader(surah.number)}
      className="mx-4 mb-2.5 min-h-[72px] flex-row items-center gap-3 rounded-lg border border-line bg-card px-3 py-2 active:opacity-70"
    >
      <View className="min-h-12 min-w-12 items-center justify-center rounded-xl bg-quiet px-1">
        <Txt variant="heading" tone="accent" figures>
          {surah.number}
        </Txt>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="max-w-full grow">
          <Txt variant="strong">{surahName(surah.number, language)}</Txt>
          <Txt variant="caption" tone="muted">
            {t('quran.verseCount', { count: surah.ayahCount })}
          </Txt>
        </View>
        <ArabicText size={20}>{surah.nameAr}</ArabicText>
      </View>
    </Pressable>
  );
});
