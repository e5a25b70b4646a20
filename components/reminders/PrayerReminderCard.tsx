import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { Txt } from '@/components/ui/Txt';
import { summaryOf } from '@/lib/reminderWording';
import { useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import {
  availableSounds,
  heardSound,
  MAX_MINUTES_BEFORE,
} from '@/src/core/domain/reminders/reminder';
import type { PrayerName } from '@/src/core/domain/times/names';

export function PrayerReminderCard({ prayer }: { prayer: PrayerName }) {
  const t = useT();
  const { choices, hasAdhan, isOn, setOn, change } = useReminders();
  const choice = choices[prayer];
  const name = t(`common.times.${prayer}`);
  const on = isOn(prayer);
  const heard = heardSound(choice, hasAdhan);
  const chosen = hasAdhan ? choice.sound : heard;

  return (
    <Card rows role="group" aria-label={name}>
      <Toggle
        title={name}
        detail={on ? summaryOf(choice.offsetMin, heard, t) : t('reminders.timing.off')}
        value={on}
        onChange={(enabled) => setOn(prayer, enabled)}
      />
      {on && (
        <View className="px-4 py-3">
          <Segmented
            label={t('reminders.sound.label')}
            options={availableSounds(hasAdhan).map((value) => ({
              value,
              label: t(`reminders.sound.${value}`),
            }))}
            value={chosen}
            onChange={(sound) => change(prayer, { sound })}
          />
        </View>
      )}
      {on && (
        <View>
          <Stepper
            title={t('reminders.timing.label')}
            value={choice.offsetMin}
            text={String(choice.offsetMin)}
            min={0}
            max={MAX_MINUTES_BEFORE}
            onChange={(offsetMin) => change(prayer, { offsetMin })}
          />
          {heard !== chosen && (
            <Txt variant="small" tone="muted" className="px-4 pb-3">
              {t('reminders.timing.beepsInstead')}
            </Txt>
          )}
        </View>
      )}
    </Card>
  );
}
