import type { Posture } from '@/src/core/domain/prayer/postures';

import { Drawing, type DrawingProps } from './Drawing';
import { POSTURE_SCENES } from './postureScenes';

export function PostureDrawing({ posture, ...sheet }: DrawingProps & { posture: Posture }) {
  return <Drawing {...sheet}>{POSTURE_SCENES[posture]}</Drawing>;
}
