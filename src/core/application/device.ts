export interface DeviceClock {
  now(): number;
}

/** What the user has set in the phone's own settings. */
export interface DeviceRegion {
  languageCodes: (string | null)[];
  uses24Hours: boolean;
  zoneName: string | null;
}

export interface RegionSource {
  read(): DeviceRegion;
  /** Minutes east of UTC by the phone's own zone rules, or undefined where it lacks the zone. */
  offsetsOf(zoneName: string): ((instant: number) => number) | undefined;
}
