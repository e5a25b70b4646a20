interface RowWindowState {
  /** The rows that are drawn. Every other row is an empty box of its height. */
  first: number;
  last: number;
  /** Of every row. Until landing there are none, and one box stands for all that is above. */
  heights?: readonly number[];
  /** Space after the last row, so that the row opened at can stand at the top. */
  roomBelow: number;
}

/** Rows stay drawn this far behind, as a scroll event can be a frame older than the heights. */
const ROWS_KEPT = 10;

/** A row is aimed at just inside its edge, or rounding could make the row above the anchor. */
const INSIDE = 1;

/** A row with less than this left on screen has been read. */
const LAST_LINES = 64;

/** Decides which rows of a long column to draw, from guessed heights that measuring corrects. */
export function rowWindow(guesses: number[], openAt: number, screenHeight: number) {
  const heights = [...guesses];
  const listeners = new Set<() => void>();
  let viewHeight = screenHeight;
  let top = { row: openAt, scrolledPast: 0 };
  let landed = false;

  const heightOf = (from: number, to?: number) =>
    heights.slice(from, to).reduce((sum, height) => sum + height, 0);

  /** The row that lies `distance` below the top of row `from`, or above it when negative. */
  function walk(from: number, distance: number) {
    let row = from;
    let scrolledPast = distance;
    while (scrolledPast < 0 && row > 0) scrolledPast += heights[--row]!;
    while (row < heights.length - 1 && scrolledPast >= heights[row]!)
      scrolledPast -= heights[row++]!;
    return { row, scrolledPast };
  }

  const rowAt = (belowViewTop: number) => walk(top.row, top.scrolledPast + belowViewTop).row;

  // Nothing above the first row is drawn yet, so its offset is known exactly.
  let state: RowWindowState = {
    first: openAt,
    last: rowAt(viewHeight),
    roomBelow: openAt > 0 ? 2 * screenHeight : 0,
  };

  function update() {
    if (!landed) return;
    let first = rowAt(-viewHeight);
    let last = rowAt(2 * viewHeight);
    if (first <= state.last && last >= state.first) {
      first = Math.max(Math.min(first, state.first), first - ROWS_KEPT);
      last = Math.min(Math.max(last, state.last), last + ROWS_KEPT);
    }
    const sameRows = first === state.first && last === state.last;
    // Trimmed only once the rows are measured: content that ends too soon pulls the view back.
    const roomNeeded = Math.max(0, viewHeight + INSIDE - heightOf(openAt));
    const roomBelow = sameRows && openAt > 0 ? roomNeeded : state.roomBelow;
    if (sameRows && roomBelow === state.roomBelow && state.heights) return;
    state = { first, last, roomBelow, heights: [...heights] };
    listeners.forEach((listener) => listener());
  }

  function land() {
    landed = true;
    update();
  }

  const offsetOf = (row: number) => (row > 0 ? heightOf(0, row) + INSIDE : 0);

  const startOffset = offsetOf(openAt);

  return {
    startOffset,
    startHeight: heightOf(0, openAt),
    offsetOf,
    /** Lets the window grow, once the first frame is on screen. */
    land,
    read: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** The row being read. */
    rowInView: () => rowAt(LAST_LINES),

    /** True when reaching the row changes no height above it, which would spoil an animation. */
    isJustAhead: (row: number) => row >= top.row && row <= state.last,

    measured(row: number, height: number | undefined) {
      // A row that is not laid out yet keeps its guess.
      if (height) heights[row] = height;
    },
    resized(height: number) {
      if (height) viewHeight = height;
      update();
    },
    update,
    scrolled(offset: number) {
      top = walk(0, offset);
      if (landed || Math.abs(offset - startOffset) > INSIDE) land();
    },
  };
}

export type RowWindow = ReturnType<typeof rowWindow>;
