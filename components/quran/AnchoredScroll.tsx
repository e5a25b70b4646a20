import type { RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export interface AnchoredScrollProps extends ScrollViewProps {
  scrollRef: RefObject<ScrollView | null>;
  startOffset: number;
}

const HOLD_FIRST_VISIBLE = { minIndexForVisible: 0 };

/** Starts at an offset, and holds the first visible child still when those above change height. */
export function AnchoredScroll({ scrollRef, startOffset, ...rest }: AnchoredScrollProps) {
  return (
    <ScrollView
      ref={scrollRef}
      contentOffset={{ x: 0, y: startOffset }}
      maintainVisibleContentPosition={HOLD_FIRST_VISIBLE}
      {...rest}
    />
  );
}
