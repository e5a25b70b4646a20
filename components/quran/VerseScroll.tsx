import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/useTextScale';
import type { SurahText } from '@/src/core/application/quran/quranText';
import type { Surah } from '@/src/core/domain/quran/surahs';
import type { VerseText } from '@/src/core/domain/quran/verses';

import { ExactList } from './ExactList';
import { SurahOpening } from './SurahOpening';
import { VerseBlock } from './VerseBlock';

interface Props {
  surah: Surah;
  text: SurahText;
  openAt: number;
  recitedAyah: number | null;
  onAyahInView(ayah: number): void;
  onActions(verse: VerseText): void;
}

// On the low side, so that the first frame is full.
const LEAST_ROW_HEIGHT = 130;
const AREA_PER_ARABIC_CHARACTER = 720;
const WIDEST_COLUMN = 640;

/** Row 0 is the surah's opening, which the first verse is shown with; row n is verse n. */
const rowOf = (ayah: number) => (ayah > 1 ? ayah : 0);

export function VerseScroll({ surah, text, openAt, recitedAyah, onAyahInView, onActions }: Props) {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();

  const perCharacter =
    (AREA_PER_ARABIC_CHARACTER * fontScale ** 2) / Math.min(width, WIDEST_COLUMN);
  const guess = ({ arabic }: VerseText) =>
    Math.round(LEAST_ROW_HEIGHT + arabic.length * perCharacter);

  return (
    <ExactList
      testID="verses"
      guessedHeights={[LEAST_ROW_HEIGHT, ...text.verses.map(guess)]}
      openAt={rowOf(openAt)}
      follow={recitedAyah === null ? null : rowOf(recitedAyah)}
      onRowInView={(row) => onAyahInView(Math.max(1, row))}
      renderRow={(row) => {
        const verse = text.verses[row - 1];
        return verse ? (
          <VerseBlock verse={verse} reciting={row === recitedAyah} onActions={onActions} />
        ) : (
          <SurahOpening surah={surah} basmala={text.basmala} />
        );
      }}
    />
  );
}
