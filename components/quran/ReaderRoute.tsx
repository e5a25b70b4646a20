import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { surahName } from '@/src/core/domain/quran/surahs';
import { lookUpVerse } from '@/src/core/domain/quran/verses';
import { westernDigits } from '@/src/core/domain/text';

import { MissingPlace } from './MissingPlace';
import { openSurahIndex } from './quranLinks';
import { SurahReader } from './SurahReader';

const numberIn = (param: unknown) => Number(westernDigits(String(param)));

export function ReaderRoute() {
  const t = useT();
  const language = useLanguage();
  const { number, ayah } = useLocalSearchParams();
  const place = lookUpVerse(numberIn(number), numberIn(ayah || 1));

  if (place.kind === 'verse') {
    const key = `${place.surah.number}:${place.ayah}`;
    return <SurahReader key={key} surah={place.surah} linkedAyah={place.ayah} />;
  }

  const surah = place.kind === 'noSuchVerse' ? place.surah : undefined;
  const name = surah && surahName(surah.number, language);
  return (
    <Screen title={name ?? t('common.tabs.quran')}>
      <MissingPlace surah={surah}>
        {surah && (
          <Button
            label={t('quran.missing.openSurah', { name })}
            onPress={() => router.setParams({ ayah: 1 })}
          />
        )}
        <Button
          kind={surah ? 'plain' : 'filled'}
          label={t('quran.allSurahs')}
          onPress={openSurahIndex}
        />
      </MissingPlace>
    </Screen>
  );
}
