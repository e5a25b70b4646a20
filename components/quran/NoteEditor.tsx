import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useRecord } from '@/hooks/useRecord';
import { useVerseBookmark } from '@/hooks/useVerseBookmark';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { useToast } from '@/providers/ToastProvider';
import { keepBookmark } from '@/src/core/application/quran/bookmarkShelves';
import { noteDraftsRecord } from '@/src/core/application/quran/readerRecords';
import { LONGEST_DRAFT, NOTE_LIMIT, noteLength, noteProblem } from '@/src/core/domain/quran/note';
import { sameVerse, verseTitle, type VerseAddress } from '@/src/core/domain/quran/verses';
import { randomId } from '@/src/core/domain/randomId';

type Stage = 'editing' | 'asking' | 'discarding' | 'closing';

export function NoteEditor({ verse, onGone }: { verse: VerseAddress; onGone(): void }) {
  const t = useT();
  const language = useLanguage();
  const toast = useToast();
  const store = useStore();
  const { clock } = useServices();
  const savedNote = useVerseBookmark(verse)?.note ?? '';
  const [drafts, setDrafts] = useRecord(noteDraftsRecord);
  const [note, setNote] = useState(
    drafts.find((draft) => sameVerse(draft, verse))?.note ?? savedNote,
  );
  const [stage, setStage] = useState<Stage>('editing');
  const problem = noteProblem(note);
  const changed = note.trim() !== savedNote;

  const { surah, ayah } = verse;
  const otherDrafts = drafts.filter((draft) => !sameVerse(draft, verse));

  function type(text: string) {
    setNote(text);
    setDrafts([...otherDrafts, { surah, ayah, note: text }]);
  }

  function close() {
    setDrafts(otherDrafts);
    setStage('closing');
  }

  function save() {
    keepBookmark(store, { id: randomId(), surah, ayah, note, createdAt: clock.now() });
    toast(t('quran.note.saved'));
    close();
  }

  return (
    <Sheet
      open={stage !== 'closing'}
      title={verseTitle(verse, language)}
      onClose={() => (changed ? setStage('asking') : close())}
      onClosed={onGone}
      footer={<Button label={t('quran.note.save')} disabled={Boolean(problem)} onPress={save} />}
    >
      <Field
        multiline
        label={t('quran.note.label')}
        value={note}
        onChangeText={type}
        maxLength={LONGEST_DRAFT}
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
        onClosed={() => stage === 'discarding' && close()}
      />
    </Sheet>
  );
}
