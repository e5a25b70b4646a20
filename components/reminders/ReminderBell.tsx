import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import type { PrayerName } from '@/src/core/domain/times/names';

/** Without permission it is dimmed and stays off, but still takes a tap, to say why. */
export function ReminderBell({ prayer }: { prayer: PrayerName }) {
  const t = useT();
  const { isOn, setOn, denied } = useReminders();
  const on = isOn(prayer);
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={t('reminders.bell', { prayer: t(`common.times.${prayer}`) })}
      accessibilityHint={denied ? t('reminders.denied.title') : undefined}
      icon={on ? 'bell' : 'bell-off'}
      tone={on ? 'accent' : 'muted'}
      className={denied ? 'opacity-50' : ''}
      onPress={() => setOn(prayer, !on)}
    />
  );
}
