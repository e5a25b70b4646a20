import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToast } from '@/providers/ToastProvider';
import type { PrayerName } from '@/src/core/domain/times/names';

/** Without permission it is dimmed and stays off, but still takes a tap, to say why. */
export function ReminderBell({ prayer }: { prayer: PrayerName }) {
  const t = useT();
  const toast = useToast();
  const { needsOpenPage } = useServices().notifier;
  const { isOn, setOn, denied } = useReminders();
  const on = isOn(prayer);

  function tellOfOpenPage() {
    if (needsOpenPage && !on) toast(t('reminders.openPageOnly'));
  }

  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label={t('reminders.bell', { prayer: t(`common.times.${prayer}`) })}
      accessibilityHint={denied ? t('reminders.denied.title') : undefined}
      icon={on ? 'bell' : 'bell-off'}
      tone={on ? 'accent' : 'muted'}
      className={denied ? 'opacity-50' : ''}
      onPress={() => setOn(prayer, !on, tellOfOpenPage)}
    />
  );
}
