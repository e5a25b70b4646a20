import type { WuduStage } from '@/src/core/domain/prayer/postures';

import { Drawing, type DrawingProps } from './Drawing';
import { WUDU_SCENES } from './wuduScenes';

export function WuduDrawing({ stage, ...sheet }: DrawingProps & { stage: WuduStage }) {
  return <Drawing {...sheet}>{WUDU_SCENES[stage]}</Drawing>;
}
