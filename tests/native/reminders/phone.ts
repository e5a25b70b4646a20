import { Platform } from 'react-native';

import { switchOn } from './fakeNotifications';

export const MODELS = [
  ['iOS', 'ios', 0],
  ['Android 14', 'android', 34],
] as const;

/** A fresh phone, which React Native reports as its platform too. */
export function newPhone(os: 'ios' | 'android', apiLevel?: number) {
  const phone = switchOn(os, apiLevel);
  Object.defineProperties(Platform, {
    OS: { value: os, configurable: true },
    Version: { value: phone.apiLevel, configurable: true },
  });
  return phone;
}
