import { useState } from 'react';
import { View } from 'react-native';

import { DateStepper } from '@/components/times/DateStepper';
import { hijriDateText } from '@/components/times/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import { dayRows } from '@/src/core/application/times/dayRows';
import type { UpcomingPrayer } from '@/src/core/application/times/timetable';
import { otherRowsRecord } from '@/src/core/application/times/todayRecords';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';
import { hijriOf } from '@/src/core/domain/calendar/hijri';
import type { TimeName } from '@/src/core/domain/times/names';

import { MainTimeRow, OtherTimeRow } from './TimeRows';
import { WhySheet } from './WhySheet';

interface Props {
  times: PlaceTimes;
  next: UpcomingPrayer;
  date: CivilDate;
  onDate(date: CivilDate): void;
}

export function DayCard({ times, next, date, onDate }: Props) {
  const t = useT();
  const { clock } = useServices();
  const [otherRows] = useRecord(otherRowsRecord);
  const [why, setWhy] = useState<{ name: TimeName; open: boolean }>();
  const rows = dayRows(date, times.site, times.settings, otherRows, clock.now());

  return (
    <>
      <Card rows>
        <View className="p-1">
          <DateStepper
            date={date}
            onChange={onDate}
            detail={hijriDateText(hijriOf(date, times.settings.hijriOffset), t)}
          />
          {date !== times.today && (
            <Button
              kind="plain"
              icon="corner-up-left"
              label={t('today.backToToday')}
              onPress={() => onDate(times.today)}
            />
          )}
        </View>
        {rows.map((row) =>
          row.main ? (
            <MainTimeRow
              key={row.name}
              row={row}
              date={date}
              times={times}
              isNext={date === next.date && row.name === next.name}
              onExplain={() => setWhy({ name: row.name, open: true })}
            />
          ) : (
            <OtherTimeRow key={row.name} row={row} date={date} times={times} />
          ),
        )}
      </Card>
      {why && (
        <WhySheet
          {...why}
          date={date}
          times={times}
          onClose={() => setWhy({ ...why, open: false })}
        />
      )}
    </>
  );
}
