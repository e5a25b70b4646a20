import { memo, useCallback, useMemo, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/StoreProvider';
import { useToast } from '@/providers/ToastProvider';
import {
  discardBookmark,
  newestFirstReader,
  type VerseBookmark,
} from '@/src/core/application/quran/bookmarkShelves';
import { verseReference, verseTitle } from '@/src/core/domain/quran/verses';

import { useOpenReader, openSurahIndex } from './quranLinks';
import { RecycledList } from './RecycledList';
import { SwipeToDelete } from './SwipeToDelete';

const SavedVerse = memo(function SavedVerse({ bookmark }: { bookmark: VerseBookmark }) {
  const t = useT();
  const language = useLanguage();
  const toast = useToast();
  const store = useStore();
  const openReader = useOpenReader();
  const verse = verseReference(bookmark);

  const discard = useCallback(() => {
    const undo = discardBookmark(store, bookmark);
    toast(t('quran.bookmarks.deleted', { verse }), {
      action: { label: t('common.undo'), onPress: undo },
    });
  }, [store, bookmark, toast, t, verse]);

  return (
    <View testID={`bookmark-${verse}`} className="px-4 pt-2.5">
      <SwipeToDelete onDelete={discard}>
        <View className="select-none flex-row items-center rounded-lg border border-line bg-card pr-1">
          <Row
            title={verseTitle(bookmark, language)}
            detail={bookmark.note}
            trailing={null}
            className="flex-1"
            onPress={() => openReader(bookmark.surah, bookmark.ayah)}
          />
          <IconButton
            icon="trash-2"
            tone="muted"
            label={t('quran.bookmarks.delete', { verse })}
            onPress={discard}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
});

const renderBookmark = ({ item }: { item: VerseBookmark }) => <SavedVerse bookmark={item} />;

export function SavedVerses() {
  const t = useT();
  const store = useStore();
  const readAll = useMemo(() => newestFirstReader(store), [store]);
  const bookmarks = useSyncExternalStore(store.subscribe, readAll);

  return (
    <Screen title={t('quran.bookmarks.title')} scroll={false}>
      {bookmarks.length > 0 ? (
        <RecycledList
          testID="bookmarks"
          data={bookmarks}
          keyExtractor={({ id }) => id}
          renderItem={renderBookmark}
          ListFooterComponent={<View className="h-4" />}
        />
      ) : (
        <Scroller>
          <EmptyState
            icon="bookmark"
            title={t('quran.bookmarks.empty')}
            message={t('quran.bookmarks.emptyHint')}
          >
            <Button label={t('quran.allSurahs')} onPress={openSurahIndex} />
          </EmptyState>
        </Scroller>
      )}
    </Screen>
  );
}
