import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { Pressable } from 'react-native';

import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { ClockQuestion } from '@/components/times/ClockQuestion';
import { NoTimes } from '@/components/times/NoTimes';
import { calculationText } from '@/components/times/wording';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useClockValue } from '@/hooks/useClockValue';
import { useLaterIfCovered } from '@/hooks/useLaterIfCovered';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useT } from '@/providers/LanguageProvider';
import { RemindersContext, useReminders } from '@/providers/RemindersProvider';
import { usePrayerTimes, type PlaceTimes } from '@/providers/TimesProvider';
import { nextPrayer } from '@/src/core/application/times/timetable';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';

import { DayCard } from './DayCard';
import { JumpNotes } from './JumpNotes';
import { NextPrayerCard } from './NextPrayerCard';
import { MethodOffer, ShortNightOffer } from './Offers';
import { Shortcuts } from './Shortcuts';

function useNextPrayer({ site, settings }: PlaceTimes) {
  const at = useClockValue((now) => nextPrayer(now, site, settings).at);
  return useMemo(() => nextPrayer(at - 1, site, settings), [at, site, settings]);
}

function TodayTimes({ times }: { times: PlaceTimes }) {
  const t = useT();
  const next = useNextPrayer(times);
  const [otherDate, setOtherDate] = useState<CivilDate>();
  const date = otherDate ?? times.today;
  // Whoever comes back expects today, and could take another day's times for it.
  useOnForeground(() => setOtherDate(undefined));

  return (
    <>
      <NextPrayerCard times={times} next={next} />
      {times.dispute && !times.dispute.follow && <ClockQuestion dispute={times.dispute} />}
      <MethodOffer times={times} />
      <ShortNightOffer times={times} />
      <ReminderNotices />
      <DayCard
        times={times}
        next={next}
        date={date}
        onDate={(picked) => setOtherDate(picked === times.today ? undefined : picked)}
      />
      <JumpNotes date={date} times={times} />
      <Shortcuts date={date} />
      <Pressable
        role="button"
        onPress={() => router.push('/settings/times')}
        className="-mt-2 min-h-11 justify-center active:opacity-60"
      >
        <Txt variant="small" tone="accent" className="text-center">
          {calculationText(times.settings, t)}
        </Txt>
      </Pressable>
    </>
  );
}

const TodayPage = memo(function TodayPage({ times }: { times: PlaceTimes | null }) {
  const t = useT();
  return (
    <Screen
      kind="tab"
      title={times?.place.name ?? t('common.tabs.today')}
      subtitle={
        times?.phoneIsElsewhere
          ? t('today.inZone', { zone: times.place.timezone.replace(/_/g, ' ') })
          : undefined
      }
      actions={
        times && (
          <IconButton
            icon="map-pin"
            label={t('today.changePlace')}
            onPress={() => router.push('/place')}
          />
        )
      }
    >
      {times ? <TodayTimes times={times} /> : <NoTimes />}
    </Screen>
  );
});

export function TodayScreen() {
  const times = useLaterIfCovered(usePrayerTimes());
  const reminders = useLaterIfCovered(useReminders());
  return (
    <RemindersContext value={reminders}>
      <TodayPage times={times} />
    </RemindersContext>
  );
}
