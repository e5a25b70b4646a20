import { Share } from 'react-native';

import type { ShareText } from '@/src/core/application/quran/sharing';

export const shareText: ShareText = async (message) => {
  try {
    await Share.share({ message });
    return 'offered';
  } catch (error) {
    const closedByUser = (error as Error).name === 'AbortError';
    if (closedByUser) return 'offered';
    await navigator.clipboard.writeText(message);
    return 'copied';
  }
};
