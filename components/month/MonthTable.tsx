import { Fragment, useEffect, useRef } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { columnName } from '@/components/times/wording';
import { Scroller } from '@/components/ui/Scroller';
import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useTextScale } from '@/hooks/useTextScale';
import { dateText, durationText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import type { CalendarName, MonthRow } from '@/src/core/application/times/monthRows';
import { wallClock } from '@/src/core/domain/calendar/zones';
import { TIME_NAMES } from '@/src/core/domain/times/names';

const NARROWEST = 320;
const CELL = 'flex-1 text-center';
const DATE_CELL = 'flex-[1.2] pl-1.5';

interface Props {
  times: PlaceTimes;
  calendar: CalendarName;
}

function DayLine({
  row,
  times,
  calendar,
  onLayout,
}: Props & Pick<ViewProps, 'onLayout'> & { row: MonthRow }) {
  const t = useT();
  const language = useLanguage();
  const clockText = useClockFormat();
  const { date } = row.times;
  const isToday = date === times.today;
  const tone = isToday ? 'onAccent' : row.friday ? 'accent' : 'ink';
  const weight = isToday || row.friday ? 'font-bold' : '';
  const cells = TIME_NAMES.map((name) => ({ name, ...row.times[name] }));
  const spoken = cells.map(
    ({ name, at, estimated }) =>
      `${t(`common.times.${name}`)} ${clockText(at, times.zone)}${estimated ? ` (${t('today.estimated')})` : ''}`,
  );

  return (
    <View
      accessible
      onLayout={onLayout}
      role="group"
      testID={`day-${date}`}
      aria-label={[dateText(date, language, 'full'), ...spoken].join(', ')}
      aria-current={isToday ? 'date' : undefined}
      accessibilityState={{ selected: isToday }}
      className={`min-h-10 flex-row items-center border-b border-line py-1 ${isToday ? 'bg-accent' : row.friday ? 'bg-wash' : 'bg-card'}`}
    >
      <Txt variant="caption" tone={tone} figures className={`${DATE_CELL} ${weight}`}>
        {`${row.number} ${dateText(date, language, 'weekday')}`}
        {calendar === 'hijri' && `\n${dateText(date, language, 'dayAndMonth')}`}
      </Txt>
      {cells.map(({ name, at, estimated }) => (
        <Txt key={name} variant="caption" tone={tone} figures className={`${CELL} ${weight}`}>
          {`${clockText(at, times.zone, { bare: true })}${estimated ? '*' : ''}${wallClock(at, times.zone).date === date ? '' : '†'}`}
        </Txt>
      ))}
    </View>
  );
}

export function MonthTable({ rows, ...props }: Props & { rows: MonthRow[] }) {
  const t = useT();
  const scale = useTextScale();
  const list = useRef<ScrollView>(null);
  const { today } = props.times;
  const firstDate = rows[0]?.times.date;
  useEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [firstDate]);
  const showToday: ViewProps['onLayout'] = ({ nativeEvent: { layout } }) =>
    list.current?.scrollTo({ y: Math.max(0, layout.y - layout.height), animated: false });

  const all = rows.flatMap((row) =>
    TIME_NAMES.map((name) => ({ date: row.times.date, ...row.times[name] })),
  );
  const legend = [
    all.some((time) => time.estimated) && `* ${t('today.month.estimate')}`,
    all.some((time) => wallClock(time.at, props.times.zone).date !== time.date) &&
      `† ${t('today.month.acrossMidnight')}`,
  ].filter(Boolean);

  return (
    <>
      {/* Sideways too, where large text needs the room. */}
      <ScrollView horizontal contentContainerClassName="grow">
        <View className="grow" style={{ width: NARROWEST * scale }}>
          <View aria-hidden className="flex-row border-b border-line py-2">
            <View className={DATE_CELL} />
            {TIME_NAMES.map((name) => (
              <Txt
                key={name}
                variant="custom"
                tone="muted"
                className={`${CELL} text-[0.6875rem] font-semibold`}
              >
                {columnName(name, t)}
              </Txt>
            ))}
          </View>
          <Scroller ref={list} contentContainerClassName="">
            {rows.map((row) => (
              // Today's row is made anew on each page that has it, so that its layout is told again.
              <Fragment key={row.times.date === today ? firstDate : row.number}>
                {row.clockShift !== 0 && (
                  <Txt variant="caption" className="bg-quiet py-1.5 text-center font-semibold">
                    {t(row.clockShift > 0 ? 'today.month.forward' : 'today.month.back', {
                      duration: durationText(Math.abs(row.clockShift) * 60, t),
                    })}
                  </Txt>
                )}
                <DayLine
                  row={row}
                  {...props}
                  onLayout={row.times.date === today ? showToday : undefined}
                />
              </Fragment>
            ))}
          </Scroller>
        </View>
      </ScrollView>
      {legend.length > 0 && (
        <Txt variant="caption" tone="muted" className="px-4 py-2">
          {legend.join('   ')}
        </Txt>
      )}
    </>
  );
}
