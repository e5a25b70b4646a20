import Constants from 'expo-constants';

import { usableHostAddress } from '@/src/core/domain/recitation/hostAddress';

export const configuredHost = usableHostAddress(
  Constants.expoConfig?.extra?.recitationHost,
  __DEV__,
);
