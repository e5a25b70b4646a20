import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useVerseBookmark } from '@/hooks/useVerseBookmark';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { useToast } from '@/providers/ToastProvider';
import { keepBookmark } from '@/src/core/application/quran/bookmarkShelves';
import { NOTE_LIMIT, noteLength, noteProblem } from '@/src/core/domain/quran/note';
import { verseTitle, type VerseAddress } from '@/src/core/domain/quran/verses';

type Stage = 'editing' | 'asking' | 'discarding' | 'closing';

export function NoteEditor({ verse, onDone }: { verse: VerseAddress; onDone(): void }) {
  const t = useT();
  const toast = useToast();
  const store = useStore();
  const { clock, newBookmarkId } = useServices();
  const savedNote = useVerseBookmark(verse)?.note ?? '';
  const [note, setNote] = useState(savedNote);
  const [stage, setStage] = useState<Stage>('editing');
  const problem = noteProblem(note);
  const changed = note.trim() !== savedNote;

  // A browser's back button leaves the screen without closing the sheet first.
  usePreventRemove(changed, () => setStage('asking'));

  function save() {
    const { surah, ayah } = verse;
    keepBookmark(store, { id: newBookmarkId(), surah, ayah, note, createdAt: clock.now() });
    toast(t('quran.note.saved'));
    setStage('closing');
  }

  return (
    <Sheet
      open={stage !== 'closing'}
      title={verseTitle(verse)}
      onClose={() => setStage(changed ? 'asking' : 'closing')}
      onClosed={onDone}
      footer={<Button label={t('quran.note.save')} disabled={Boolean(problem)} onPress={save} />}
    >
      <Field
        multiline
        label={t('quran.note.label')}
        value={note}
        onChangeText={setNote}
        error={problem && t(`quran.note.${problem}`, { limit: NOTE_LIMIT })}
      />
      <Txt variant="small" tone={problem ? 'danger' : 'muted'} figures className="-mt-2 text-right">
        {`${noteLength(note)} / ${NOTE_LIMIT}`}
      </Txt>
      <Dialog
        open={stage === 'asking'}
        title={t('quran.note.discardQuestion')}
        cancelLabel={t('quran.note.keepEditing')}
        confirm={{
          label: t('quran.note.discard'),
          danger: true,
          onPress: () => setStage('discarding'),
        }}
        onClose={() => setStage('editing')}
        onClosed={() => setStage((now) => (now === 'discarding' ? 'closing' : now))}
      />
    </Sheet>
  );
}
