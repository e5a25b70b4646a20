import { RADIANS } from '@/src/core/domain/places/point';

/** The dial's drawings share this box, with the pivot at its origin. */
export const DIAL_BOX = '-160 -160 320 320';

/** The point at a bearing and a distance from the pivot. */
export const onDial = (degrees: number, radius: number) =>
  [radius * Math.sin(degrees * RADIANS), -radius * Math.cos(degrees * RADIANS)] as const;
