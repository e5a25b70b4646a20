import { router } from 'expo-router';

import { useQuranTranslation } from '@/hooks/useQuranTranslation';
import { useServices } from '@/providers/ServicesProvider';

export function useOpenReader() {
  const { quranText } = useServices();
  const translation = useQuranTranslation();
  return (surah: number, ayah?: number) => {
    // Read while the screen is being built. The reader shows a failure.
    quranText.read(surah, translation.id).catch(() => {});
    router.navigate(ayah ? `/surah/${surah}?ayah=${ayah}` : `/surah/${surah}`);
  };
}

export const openSurahIndex = () => router.dismissTo('/quran');
