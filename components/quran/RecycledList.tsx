import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

// Anchored, a row that is added at the top would arrive out of sight.
const UNANCHORED = { disabled: true };
// A screenful at once. By default it is two rows at a time, with a layout after each pair.
const FIRST_ROWS = { initialDrawBatchSize: 10 };
/** FlashList's own distance on phones. On web it is twice that. */
const DRAWN_AHEAD = 250;

export function RecycledList<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={UNANCHORED}
      overrideProps={FIRST_ROWS}
      drawDistance={DRAWN_AHEAD}
      {...props}
    />
  );
}
