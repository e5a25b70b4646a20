import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { useReadingPosition } from '@/hooks/useReadingPosition';
import { useReducedMotion } from '@/providers/DeviceProvider';
import type { SurahText } from '@/src/core/application/quran/quranText';
import type { Surah } from '@/src/core/domain/quran/surahs';
import type { VerseText } from '@/src/core/domain/quran/verses';

import { SurahOpening } from './SurahOpening';
import { VerseBlock } from './VerseBlock';

/** The opening comes first, so a verse's number is its index. */
type Entry = 'opening' | VerseText;

interface Props {
  surah: Surah;
  text: SurahText;
  openAt: number;
  recitedAyah: number | null;
  onActions(verse: VerseText): void;
}

/** A verse is being read while it is whole on screen, or fills this share of it. */
const BEING_READ = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 0 };

const ayahOf = (entry: Entry) => (entry === 'opening' ? 0 : entry.ayah);
const keyOf = (entry: Entry) => String(ayahOf(entry));
const typeOf = (entry: Entry) => (entry === 'opening' ? entry : 'verse');

/**
 * Verses differ thirtyfold in height, so scrolling to one by estimate misses it. The list instead
 * begins with the verse asked for, which is exact with no scrolling at all. Once that is painted the
 * earlier verses are put above it, while the list holds what is on screen in place.
 */
export function VerseScroll({ surah, text, openAt, recitedAyah, onActions }: Props) {
  const list = useRef<FlashListRef<Entry>>(null);
  const reducedMotion = useReducedMotion();
  const seeVerse = useReadingPosition();
  const [firstIndex, setFirstIndex] = useState(openAt > 1 ? openAt : 0);
  const [roomBelow, setRoomBelow] = useState(0);
  const entries = useMemo(
    () => (['opening', ...text.verses] as Entry[]).slice(firstIndex),
    [text, firstIndex],
  );

  function addEarlierVerses() {
    if (!list.current || firstIndex === 0) return;
    // The last verses of a surah can stay at the top only with room under them.
    const filled = list.current.getChildContainerDimensions().height;
    setRoomBelow(Math.max(0, list.current.getWindowSize().height - filled));
    setFirstIndex(0);
  }

  function noteTopVerse({ viewableItems }: { viewableItems: ViewToken<Entry>[] }) {
    const top = viewableItems[0]?.item;
    if (top) seeVerse({ surah: surah.number, ayah: Math.max(1, ayahOf(top)) });
  }

  useEffect(() => {
    if (recitedAyah === null || firstIndex > 0) return;
    // The basmala is recited before the first verse, so the opening stays in view with it.
    const index = recitedAyah > 1 ? recitedAyah : 0;
    void list.current?.scrollToIndex({ index, animated: !reducedMotion });
  }, [recitedAyah, firstIndex, reducedMotion]);

  return (
    <FlashList
      ref={list}
      testID="verses"
      data={entries}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) =>
        item === 'opening' ? (
          <SurahOpening surah={surah} basmala={text.basmala} />
        ) : (
          <VerseBlock verse={item} reciting={item.ayah === recitedAyah} onActions={onActions} />
        )
      }
      ListFooterComponent={<View style={{ height: roomBelow }} />}
      onLoad={addEarlierVerses}
      viewabilityConfig={BEING_READ}
      onViewableItemsChanged={noteTopVerse}
    />
  );
}
