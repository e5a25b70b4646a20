import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { bundledCities } from './bundledCities';
import { deviceHeading } from './deviceHeading';
import { devicePosition } from './devicePosition';

export const placeServices = {
  cities: bundledCities,
  position: devicePosition,
  heading: deviceHeading,
  // The screen always shows the cue too, so a device that can't vibrate loses nothing.
  pulse: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(() => {}),
};
