import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import { useServices } from '@/providers/ServicesProvider';

/** Why a reminder that the user wants may not ring, with what to do about it. */
export function ReminderProblems({ withMuting }: { withMuting?: boolean }) {
  const t = useT();
  const { notifier } = useServices();
  const reminders = useReminders();
  const settingsButton = notifier.systemPages.includes('notifications') && (
    <Button
      label={t('reminders.openSettings')}
      onPress={() => reminders.openSystemPage('notifications')}
    />
  );

  if (reminders.showsDenial) {
    return (
      <Banner
        problem
        icon="bell-off"
        title={t('reminders.denied.title')}
        message={t(settingsButton ? 'reminders.denied.phone' : 'reminders.denied.browser')}
      >
        <Button
          kind="quiet"
          label={t(reminders.anyChosen ? 'reminders.denied.turnOff' : 'common.close')}
          onPress={reminders.acceptDenial}
        />
        {settingsButton}
      </Banner>
    );
  }
  if (reminders.failed) {
    return (
      <Banner problem message={t('reminders.failed.message')}>
        <Button label={t('common.retry')} onPress={reminders.reschedule} />
      </Banner>
    );
  }
  if (withMuting && reminders.hindered) {
    return (
      <Banner icon="volume-x" message={t('reminders.hindered')}>
        {settingsButton}
      </Banner>
    );
  }
  return null;
}
