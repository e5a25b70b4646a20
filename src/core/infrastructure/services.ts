import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceClock } from '../application/device';
import type { KeyValueStorage } from '../application/storage/recordStore';
import { audioServices } from './audio';
import { systemRegion } from './device/systemRegion';
import { placeServices } from './places';
import { prayerServices } from './prayer';
import { quranServices } from './quran';
import { reminderServices } from './reminders';

const clock: DeviceClock = { now: () => Date.now() };
const storage: KeyValueStorage = AsyncStorage;

export const deviceServices = {
  clock,
  storage,
  region: systemRegion,
  ...placeServices,
  ...reminderServices,
  ...audioServices,
  ...quranServices,
  ...prayerServices,
};

export type Services = typeof deviceServices;
