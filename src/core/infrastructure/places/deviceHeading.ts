import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { Heading, HeadingSource } from '@/src/core/application/qibla/headingSource';
import { onCircle } from '@/src/core/domain/qibla/heading';

/** On expo-location's scale of 0 to 3. */
const CALIBRATED_FROM = 2;

function toHeading({ trueHeading, magHeading, accuracy }: Location.LocationHeadingObject): Heading {
  // Only exactly -1 means "unknown": with a west declination Android sends real negative headings.
  const isTrue = trueHeading !== -1;
  return {
    degrees: onCircle(isTrue ? trueHeading : magHeading),
    north: isTrue ? 'true' : 'magnetic',
    calibrated: accuracy >= CALIBRATED_FROM,
  };
}

const toAccess = ({ granted, canAskAgain }: Location.LocationPermissionResponse) =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'refused';

const watchers = new Set<(heading: Heading) => void>();
let subscription: Location.LocationSubscription | undefined;
let latest: Heading | undefined;
let changing = Promise.resolve();

function announce(event: Location.LocationHeadingObject) {
  const heading = (latest = toHeading(event));
  watchers.forEach((report) => report(heading));
}

/** Android serves one heading watch, so all share it, and it starts and stops in turn. */
function matchWatchers() {
  changing = changing
    .then(async () => {
      if (watchers.size > 0) {
        subscription ??= await Location.watchHeadingAsync(announce);
      } else {
        subscription?.remove();
        subscription = latest = undefined;
      }
    })
    // A watch that fails to start reports nothing, like a phone with no compass.
    .catch(() => {});
}

export const deviceHeading: HeadingSource = {
  needs: 'location',
  access: () => Location.getForegroundPermissionsAsync().then(toAccess),
  askAccess: () => Location.requestForegroundPermissionsAsync().then(toAccess),
  openSettings: () => void Linking.openSettings(),
  watch(report) {
    watchers.add(report);
    if (latest) report(latest);
    matchWatchers();
    return () => {
      watchers.delete(report);
      matchWatchers();
    };
  },
};
