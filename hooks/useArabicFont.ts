import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';

import { typefaceHook } from './typefaceHook';

export const ARABIC_FONT = 'AmiriQuran';

export const useArabicFont = typefaceHook({ [ARABIC_FONT]: AmiriQuran_400Regular });
