import { useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useT } from '@/providers/LanguageProvider';
import { useStore } from '@/providers/StoreProvider';
import { useToast } from '@/providers/ToastProvider';

export function EraseRow() {
  const t = useT();
  const store = useStore();
  const toast = useToast();
  const [stage, setStage] = useState<'idle' | 'asking' | 'erasing'>('idle');

  // After the dialog has gone: iOS can keep a modal on screen whose owner is torn down under it.
  function erase() {
    if (stage !== 'erasing') return;
    store.erase().catch(() => {
      setStage('idle');
      toast(t('settings.erase.failed'), { lasting: true });
    });
  }

  return (
    <>
      <Row
        icon="trash-2"
        tone="danger"
        title={t('settings.erase.title')}
        trailing={null}
        disabled={stage === 'erasing'}
        onPress={() => setStage('asking')}
      />
      <Dialog
        open={stage === 'asking'}
        title={t('settings.erase.question')}
        message={t('settings.erase.message')}
        confirm={{ label: t('common.delete'), danger: true, onPress: () => setStage('erasing') }}
        onClose={() => setStage((now) => (now === 'asking' ? 'idle' : now))}
        onClosed={erase}
      />
    </>
  );
}
