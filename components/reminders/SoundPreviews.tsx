import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import { availableSounds, SOUND_CLIPS } from '@/src/core/domain/reminders/reminder';

export function SoundPreviews() {
  const t = useT();
  const { hasAdhan, sendTest } = useReminders();
  const player = useClipPlayer();
  const audible = availableSounds(hasAdhan).filter((sound) => sound !== 'silent');

  return (
    <Section
      icon="volume-2"
      title={t('reminders.preview.title')}
      note={hasAdhan ? undefined : t('reminders.preview.noAdhan')}
    >
      <Card rows>
        {audible.map((sound) => {
          const name = t(`reminders.sound.${sound}`);
          const playing = player.playing === SOUND_CLIPS[sound];
          return (
            <Row
              key={sound}
              title={name}
              detail={t(`reminders.preview.${sound}`)}
              trailing={
                <IconButton
                  kind="quiet"
                  tone="accent"
                  icon={playing ? 'stop-circle' : 'play'}
                  label={t(`reminders.preview.${playing ? 'stop' : 'play'}`, { sound: name })}
                  onPress={() => (playing ? player.stop() : player.play(SOUND_CLIPS[sound]))}
                />
              }
            />
          );
        })}
      </Card>
      <Button kind="quiet" icon="send" label={t('reminders.test.send')} onPress={sendTest} />
    </Section>
  );
}
