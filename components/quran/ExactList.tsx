import {
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, type ScrollView } from 'react-native';

import { useReducedMotion } from '@/providers/DeviceProvider';

import { AnchoredScroll } from './AnchoredScroll';
import { rowWindow, type RowWindow } from './rowWindow';

interface Props {
  /** A guess for each row. A bad one affects only the scroll bar. */
  guessedHeights: number[];
  openAt: number;
  /** Brought to the top each time that it changes. */
  follow: number | null;
  renderRow(row: number): ReactNode;
  onRowInView(row: number): void;
  testID: string;
}

const LANDING_MS = 200;

function DrawnRow({ rows, row, children }: PropsWithChildren<{ rows: RowWindow; row: number }>) {
  const box = useRef<View>(null);
  // Sooner than onLayout, so the height is known before the scroll event that it causes.
  useLayoutEffect(() => rows.measured(row, box.current?.offsetHeight), [rows, row]);
  return (
    <View
      ref={box}
      onLayout={({ nativeEvent }) => {
        rows.measured(row, nativeEvent.layout.height);
        rows.update();
      }}
    >
      {children}
    </View>
  );
}

/** Stays mounted whether drawn or not, so the scroll view can hold on to any row. */
const Slot = memo(function Slot({ height, children }: PropsWithChildren<{ height?: number }>) {
  return (
    <View collapsable={false} style={{ height }}>
      {children}
    </View>
  );
});

/**
 * A long column that opens exactly at any row. The rows above start as empty space of known height,
 * so the first frame needs no measuring, and the scroll view's own anchoring absorbs their real ones.
 * FlashList anchors in JavaScript, and loses its place at a row several screens tall, such as 2:282.
 */
export function ExactList({
  guessedHeights,
  openAt,
  follow,
  renderRow,
  onRowInView,
  testID,
}: Props) {
  const scroller = useRef<ScrollView>(null);
  const screen = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const [rows] = useState(() => rowWindow(guessedHeights, openAt, screen.height));
  const { first, last, heights, roomBelow } = useSyncExternalStore(rows.subscribe, rows.read);

  useEffect(() => {
    const timer = setTimeout(rows.land, LANDING_MS);
    return () => clearTimeout(timer);
  }, [rows]);

  useEffect(() => {
    if (follow === null) return;
    const animated = !reducedMotion && rows.isJustAhead(follow);
    scroller.current?.scrollTo({ y: rows.offsetOf(follow), animated });
  }, [rows, follow, reducedMotion]);

  const drawn = (row: number) => (
    <Slot key={row}>
      <DrawnRow rows={rows} row={row}>
        {renderRow(row)}
      </DrawnRow>
    </Slot>
  );
  const slots = heights
    ? heights.map((height, row) =>
        row < first || row > last ? <Slot key={row} height={height} /> : drawn(row),
      )
    : Array.from({ length: last - first + 1 }, (_, index) => drawn(first + index));

  return (
    <AnchoredScroll
      scrollRef={scroller}
      testID={testID}
      startOffset={rows.startOffset}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => rows.resized(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        rows.scrolled(nativeEvent.contentOffset.y);
        onRowInView(rows.rowInView());
      }}
    >
      <Slot height={heights ? 0 : rows.startHeight} />
      {slots}
      <Slot height={roomBelow} />
    </AnchoredScroll>
  );
}
