import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';

import { useTypeface } from './useTypeface';

export const ARABIC_FONT = 'AmiriQuran';

export const useArabicFont = () => useTypeface({ [ARABIC_FONT]: AmiriQuran_400Regular });
