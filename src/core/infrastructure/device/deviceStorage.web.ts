import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/core/application/storage/recordStore';

export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  watchOthers(onChange) {
    const listen = ({ key, newValue }: StorageEvent) => onChange(key, newValue);
    window.addEventListener('storage', listen);
    return () => window.removeEventListener('storage', listen);
  },
};
