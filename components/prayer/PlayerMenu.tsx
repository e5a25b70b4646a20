import { router } from 'expo-router';
import { useRef, useState, useSyncExternalStore } from 'react';

import { Button } from '@/components/ui/Button';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useT } from '@/providers/LanguageProvider';
import { useToast } from '@/providers/ToastProvider';
import type { StepPlayer } from '@/src/core/application/prayer/stepPlayer';
import { sahwStatus } from '@/src/core/domain/prayer/sahw';

/** The prayer waits while the menu is open, so that the tasleem can't pass meanwhile. */
export function PlayerMenu({ player }: { player: StepPlayer }) {
  const t = useT();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const wasPlaying = useRef(false);
  const sahw = useSyncExternalStore(player.subscribe, () => {
    const { steps, index } = player.getState();
    return sahwStatus(steps, index);
  });

  function show() {
    wasPlaying.current = player.getState().status === 'playing';
    player.pause();
    setOpen(true);
  }
  function close() {
    setOpen(false);
    if (wasPlaying.current) player.play();
  }
  function addSahw() {
    player.addSahw();
    toast(t('prayer.sahw.done'));
    close();
  }
  function readArticle() {
    setOpen(false);
    router.navigate('/article/sahw');
  }

  return (
    <>
      <IconButton icon="more-vertical" label={t('prayer.player.menu')} onPress={show} />
      <Sheet open={open} title={t('prayer.player.menu')} onClose={close}>
        <Txt>{t(`prayer.sahw.${sahw}`)}</Txt>
        <Button label={t('prayer.sahw.add')} disabled={sahw !== 'possible'} onPress={addSahw} />
        <Button kind="quiet" label={t('prayer.sahw.article')} onPress={readArticle} />
        <Disclaimer />
      </Sheet>
    </>
  );
}
