import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useQuranTranslation } from '@/hooks/useQuranTranslation';
import { useVerseBookmark } from '@/hooks/useVerseBookmark';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import { verseAsMessage } from '@/src/core/application/quran/sharing';
import { verseTitle, type VerseText } from '@/src/core/domain/quran/verses';

interface Props {
  verse: VerseText;
  onPlay(ayah: number): void;
  onNote(verse: VerseText): void;
  onGone(): void;
}

export function VerseMenu({ verse, onPlay, onNote, onGone }: Props) {
  const t = useT();
  const language = useLanguage();
  const toast = useToast();
  const { shareText } = useServices();
  const translation = useQuranTranslation();
  const bookmark = useVerseBookmark(verse);
  const [open, setOpen] = useState(true);
  const afterClosing = useRef<() => void>(undefined);

  function closeThen(action: () => void) {
    afterClosing.current = action;
    setOpen(false);
  }

  function share() {
    shareText(verseAsMessage(verse, translation)).then(
      (outcome) => outcome === 'copied' && toast(t('quran.verse.copied')),
      () => toast(t('quran.verse.shareFailed')),
    );
  }

  function play() {
    // At once, since a browser starts sound only from the tap itself.
    onPlay(verse.ayah);
    setOpen(false);
  }

  return (
    <Sheet
      open={open}
      title={verseTitle(verse, language)}
      onClose={() => setOpen(false)}
      onClosed={() => {
        onGone();
        afterClosing.current?.();
      }}
    >
      <View className="-mx-3">
        <Row
          icon="bookmark"
          title={t(bookmark ? 'quran.verse.editNote' : 'quran.verse.bookmark')}
          detail={bookmark?.note}
          trailing={null}
          onPress={() => closeThen(() => onNote(verse))}
        />
        <Row
          icon="share-2"
          title={t('quran.verse.share')}
          trailing={null}
          onPress={() => closeThen(share)}
        />
        <Row icon="play" title={t('quran.verse.play')} trailing={null} onPress={play} />
      </View>
    </Sheet>
  );
}
