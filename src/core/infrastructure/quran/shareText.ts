import { Share } from 'react-native';

import type { ShareText } from '@/src/core/application/quran/sharing';

export const shareText: ShareText = async (message) => {
  await Share.share({ message });
  return 'offered';
};
