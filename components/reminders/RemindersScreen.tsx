import { router } from 'expo-router';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { PRAYER_NAMES } from '@/src/core/domain/times/names';

import { DeliveryHelp } from './DeliveryHelp';
import { PendingReminders } from './PendingReminders';
import { PrayerReminderCard } from './PrayerReminderCard';
import { ReminderProblems } from './ReminderProblems';
import { SoundPreviews } from './SoundPreviews';

export function RemindersScreen() {
  const t = useT();
  const times = usePrayerTimes();
  const { needsOpenPage } = useServices().notifier;
  return (
    <Screen title={t('reminders.title')}>
      <ReminderProblems withMuting />
      {!times && (
        <Banner icon="map-pin" message={t('reminders.noPlace')}>
          <Button label={t('common.setLocation')} onPress={() => router.push('/place')} />
        </Banner>
      )}
      {needsOpenPage && <Banner message={t('reminders.openPageOnly')} />}
      {PRAYER_NAMES.map((prayer) => (
        <PrayerReminderCard key={prayer} prayer={prayer} />
      ))}
      <SoundPreviews />
      {times && <PendingReminders zone={times.zone} />}
      <DeliveryHelp />
    </Screen>
  );
}
