import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useQuranTranslation } from '@/hooks/useQuranTranslation';
import { useVerseBookmark } from '@/hooks/useVerseBookmark';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import { verseAsMessage } from '@/src/core/application/quran/sharing';
import { verseTitle, type VerseText } from '@/src/core/domain/quran/verses';

import { NoteEditor } from './NoteEditor';

interface Props {
  verse: VerseText;
  onPlay(ayah: number): void;
  /** Once the menu, and whatever it led to, has gone. */
  onDone(): void;
}

export function VerseMenu({ verse, onPlay, onDone }: Props) {
  const t = useT();
  const toast = useToast();
  const { shareText } = useServices();
  const translation = useQuranTranslation();
  const bookmark = useVerseBookmark(verse);
  const [stage, setStage] = useState<'open' | 'closing' | 'note'>('open');
  const afterClosing = useRef(onDone);

  function closeThen(action: () => void) {
    afterClosing.current = action;
    setStage('closing');
  }

  function share() {
    shareText(verseAsMessage(verse, translation)).then(
      (outcome) => outcome === 'copied' && toast(t('quran.verse.copied')),
      () => toast(t('quran.verse.shareFailed')),
    );
    onDone();
  }

  function play() {
    // At once, since a browser starts sound only from the tap itself.
    onPlay(verse.ayah);
    closeThen(onDone);
  }

  if (stage === 'note') return <NoteEditor verse={verse} onDone={onDone} />;
  return (
    <Sheet
      open={stage === 'open'}
      title={verseTitle(verse)}
      onClose={() => setStage('closing')}
      onClosed={() => afterClosing.current()}
    >
      <View className="-mx-3">
        <Row
          icon="bookmark"
          title={t(bookmark ? 'quran.verse.editNote' : 'quran.verse.bookmark')}
          detail={bookmark?.note}
          trailing={null}
          onPress={() => closeThen(() => setStage('note'))}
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
