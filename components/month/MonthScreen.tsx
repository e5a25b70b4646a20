import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { DeadEnd } from '@/components/navigation/DeadEnd';
import { NoTimes } from '@/components/times/NoTimes';
import { hijriMonthText } from '@/components/times/wording';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Txt } from '@/components/ui/Txt';
import { useChangeSpoken } from '@/hooks/useSpoken';
import { capitalised, dateText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { usePrayerTimes, type PlaceTimes } from '@/providers/TimesProvider';
import { CALENDARS, monthRows, type CalendarName } from '@/src/core/application/times/monthRows';
import { addDays, isSupportedDate, type CivilDate } from '@/src/core/domain/calendar/civilDate';
import { hijriOf } from '@/src/core/domain/calendar/hijri';

import { MonthTable } from './MonthTable';

function MonthPages({ times, openAt }: { times: PlaceTimes; openAt?: CivilDate }) {
  const t = useT();
  const language = useLanguage();
  const [date, setDate] = useState(openAt ?? times.today);
  const [calendar, setCalendar] = useState<CalendarName>('gregorian');
  const { site, settings } = times;
  const rows = useMemo(
    () => monthRows(date, calendar, site, settings),
    [date, calendar, site, settings],
  );
  const before = addDays(rows[0]!.times.date, -1);
  const after = addDays(rows.at(-1)!.times.date, 1);
  const title =
    calendar === 'hijri'
      ? hijriMonthText(hijriOf(date, settings.hijriOffset), t)
      : dateText(date, language, 'month');
  useChangeSpoken(title);

  return (
    <>
      <View className="gap-1 px-4 pt-3">
        <Segmented
          label={t('today.month.calendar')}
          value={calendar}
          onChange={setCalendar}
          options={CALENDARS.map((value) => ({ value, label: t(`today.month.${value}`) }))}
        />
        <View className="flex-row items-center">
          <IconButton
            icon="chevron-left"
            label={t('common.previousMonth')}
            disabled={!isSupportedDate(before)}
            onPress={() => setDate(before)}
          />
          <Txt
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="strong"
            className="flex-1 text-center"
          >
            {capitalised(title)}
          </Txt>
          <IconButton
            icon="chevron-right"
            label={t('common.nextMonth')}
            disabled={!isSupportedDate(after)}
            onPress={() => setDate(after)}
          />
        </View>
      </View>
      <MonthTable rows={rows} times={times} calendar={calendar} />
    </>
  );
}

export function MonthScreen() {
  const t = useT();
  const times = usePrayerTimes();
  const asked = useLocalSearchParams().date?.toString();
  if (asked !== undefined && !isSupportedDate(asked)) return <DeadEnd />;
  return (
    <Screen title={t('today.shortcuts.month')} subtitle={times?.place.name} scroll={!times}>
      {times ? <MonthPages times={times} openAt={asked} /> : <NoTimes />}
    </Screen>
  );
}
