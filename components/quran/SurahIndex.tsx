import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/hooks/useRecord';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { readingPositionRecord } from '@/src/core/application/quran/readerRecords';
import { findInQuran, type Findings } from '@/src/core/domain/quran/findInQuran';
import type { Surah } from '@/src/core/domain/quran/surahs';
import { verseTitle, type VerseAddress } from '@/src/core/domain/quran/verses';

import { MissingPlace } from './MissingPlace';
import { useOpenReader } from './quranLinks';
import { RecycledList } from './RecycledList';
import { SurahEntry } from './SurahEntry';

const LONGEST_QUERY = 80;

const renderSurah = ({ item }: { item: Surah }) => <SurahEntry surah={item} />;

function VerseLink({ verse, ...row }: { verse: VerseAddress; title: string; icon: IconName }) {
  const language = useLanguage();
  const openReader = useOpenReader();
  return (
    <Card rows className="mx-4 mb-4">
      <Row
        {...row}
        detail={verseTitle(verse, language)}
        className="bg-wash"
        onPress={() => openReader(verse.surah, verse.ayah)}
      />
    </Card>
  );
}

function ContinueReading() {
  const t = useT();
  const [position] = useRecord(readingPositionRecord);
  return (
    position && <VerseLink verse={position} icon="book-open" title={t('quran.continueReading')} />
  );
}

/** What stands in for the list when the query names a verse, or nothing. */
function OtherFinding({ found }: { found: Findings }) {
  const t = useT();
  switch (found.kind) {
    case 'verse': {
      const verse = { surah: found.surah.number, ayah: found.ayah };
      return (
        <VerseLink verse={verse} icon="corner-down-right" title={t('quran.search.openVerse')} />
      );
    }
    case 'noSuchVerse':
      return <MissingPlace surah={found.surah} />;
    case 'noSuchSurah':
      return <MissingPlace />;
    case 'surahs':
      return (
        <EmptyState
          icon="search"
          title={t('quran.search.noMatch')}
          message={t('quran.search.noMatchHint')}
        />
      );
  }
}

export function SurahIndex() {
  const t = useT();
  const openReader = useOpenReader();
  const list = useRef<FlashListRef<Surah>>(null);
  const [query, setQuery] = useState('');
  const found = useMemo(() => findInQuran(query), [query]);
  const surahs = found.kind === 'surahs' ? found.surahs : [];

  function search(text: string) {
    setQuery(text);
    list.current?.scrollToTop();
  }

  function openFinding() {
    if (found.kind === 'verse') openReader(found.surah.number, found.ayah);
    else if (surahs[0] && surahs.length === 1) openReader(surahs[0].number);
  }

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.quran')}
      scroll={false}
      actions={
        <IconButton
          icon="bookmark"
          label={t('quran.bookmarks.title')}
          onPress={() => router.navigate('/bookmarks')}
        />
      }
    >
      <View className="px-4 pb-3 pt-1">
        <Field
          hideLabel
          icon="search"
          label={t('quran.search.label')}
          placeholder={t('quran.search.example')}
          value={query}
          onChangeText={search}
          onSubmitEditing={openFinding}
          maxLength={LONGEST_QUERY}
          inputMode="search"
          enterKeyHint="search"
          clearButtonMode="always"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </View>
      <RecycledList
        ref={list}
        data={surahs}
        renderItem={renderSurah}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={query.trim() ? null : ContinueReading}
        ListEmptyComponent={<OtherFinding found={found} />}
      />
    </Screen>
  );
}
