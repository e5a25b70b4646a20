import { router } from 'expo-router';

/** `navigate`, so that a double tap opens one reader. */
export const openReader = (surah: number, ayah?: number) =>
  router.navigate(ayah ? `/surah/${surah}?ayah=${ayah}` : `/surah/${surah}`);

export const openSurahIndex = () => router.dismissTo('/quran');
