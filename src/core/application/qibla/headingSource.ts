export interface Heading {
  /** Where the top of the screen points, clockwise from `north`. */
  degrees: number;
  /** Magnetic where the device knows no declination. */
  north: 'true' | 'magnetic';
  calibrated: boolean;
}

/** Once `refused`, only the device's settings can grant it. */
export type HeadingAccess = 'granted' | 'askable' | 'refused';

export interface HeadingSource {
  /** The permission without which the device tells no heading. */
  needs: 'location' | 'motion';
  access(): Promise<HeadingAccess>;
  askAccess(): Promise<HeadingAccess>;
  openSettings?(): void;
  /**
   * Reports each change until the returned function is called, and only once access is granted.
   * A device with no compass reports nothing, and nor may one that lies still.
   */
  watch(report: (heading: Heading) => void): () => void;
}
