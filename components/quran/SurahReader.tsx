import { useCallback, useState } from 'react';

import { RecitationBar } from '@/components/recitation/RecitationBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { useArabicFont } from '@/hooks/useArabicFont';
import { useLoaded } from '@/hooks/useLoaded';
import { useOpeningAyah } from '@/hooks/useOpeningAyah';
import { useQuranTranslation } from '@/hooks/useQuranTranslation';
import { useReadingPosition } from '@/hooks/useReadingPosition';
import { useRecitation } from '@/hooks/useRecitation';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { noteDraftsRecord } from '@/src/core/application/quran/readerRecords';
import { surahName, type Surah } from '@/src/core/domain/quran/surahs';
import type { VerseAddress, VerseText } from '@/src/core/domain/quran/verses';

import { NoteEditor } from './NoteEditor';
import { SlowReadSpinner } from './SlowReadSpinner';
import { VerseMenu } from './VerseMenu';
import { VerseScroll } from './VerseScroll';

export function SurahReader({ surah, linkedAyah }: { surah: Surah; linkedAyah: number }) {
  const t = useT();
  const language = useLanguage();
  const openAt = useOpeningAyah(surah.number, linkedAyah);
  const { quranText } = useServices();
  const translation = useQuranTranslation().id;
  const read = useCallback(
    () => quranText.read(surah.number, translation),
    [quranText, surah, translation],
  );
  const { value: text, failed, retry } = useLoaded(read);
  // Verses measured in another face would all change height when this one arrives.
  const fontReady = useArabicFont();
  const shown = text !== undefined && fontReady;
  const recitation = useRecitation(surah.number);
  const position = useReadingPosition(surah.number, openAt, shown);
  const [menuVerse, setMenuVerse] = useState<VerseText>();
  const store = useStore();
  const [noteVerse, setNoteVerse] = useState<VerseAddress | undefined>(() =>
    store.get(noteDraftsRecord).find((draft) => draft.surah === surah.number),
  );

  return (
    <Screen title={surahName(surah.number, language)} scroll={false}>
      {failed ? (
        <Scroller>
          <EmptyState
            icon="alert-circle"
            title={t('quran.reader.failed')}
            message={t('quran.reader.failedHint')}
          >
            <Button label={t('common.retry')} onPress={retry} />
          </EmptyState>
        </Scroller>
      ) : shown ? (
        <VerseScroll
          surah={surah}
          text={text}
          openAt={openAt}
          recitedAyah={recitation.ayah}
          onAyahInView={position.see}
          onActions={setMenuVerse}
        />
      ) : (
        <SlowReadSpinner />
      )}
      <RecitationBar recitation={recitation} startAyah={position.ayah} />
      {menuVerse && (
        <VerseMenu
          verse={menuVerse}
          onPlay={recitation.playFrom}
          onNote={setNoteVerse}
          onGone={() => setMenuVerse(undefined)}
        />
      )}
      {noteVerse && text && <NoteEditor verse={noteVerse} onGone={() => setNoteVerse(undefined)} />}
    </Screen>
  );
}
