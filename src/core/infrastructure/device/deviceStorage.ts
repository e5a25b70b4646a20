import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/core/application/storage/recordStore';

export const deviceStorage: KeyValueStorage = AsyncStorage;
