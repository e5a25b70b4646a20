import type { Step } from './steps';

// The recordings take about this long over each letter.
const MS_PER_LETTER = 190;
const SHORTEST_PHRASE_MS = 1500;
const WORDLESS_MS = 5000;
export const BREATH_MS = 500;
const MOVE_MS = 2500;
const WALK_TO_MAT_MS = 15_000;

/** How long one saying or one washing takes when no sound sets the pace. */
export function unheardMs(arabic: string | undefined): number {
  if (!arabic) return WORDLESS_MS;
  const letters = arabic.match(/[\u0621-\u063a\u0641-\u064a\u0671]/g)?.length ?? 0;
  return Math.max(SHORTEST_PHRASE_MS, letters * MS_PER_LETTER);
}

/** The rest that Guided leaves between a step and the next. */
export function restMs(step: Step, next: Step | undefined): number {
  if (step.type === 'wudu' && next && next.type !== 'wudu' && next.type !== 'qibla') {
    return WALK_TO_MAT_MS;
  }
  return step.moving || step.type === 'wudu' ? MOVE_MS : BREATH_MS;
}
