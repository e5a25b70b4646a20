import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Txt } from '@/components/ui/Txt';
import { useLargeText } from '@/hooks/useLargeText';
import { useChangeSpoken } from '@/hooks/useSpoken';
import { capitalised, dateText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import {
  addDays,
  isSupportedDate,
  weekdayOf,
  type CivilDate,
} from '@/src/core/domain/calendar/civilDate';
import { dayOfMonth, gregorianMonthDates, monthStart } from '@/src/core/domain/calendar/months';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const COLUMN = { width: '14.28%' } as const;
const JUMPS = {
  previousYear: { months: -12, icon: 'chevrons-left' },
  previousMonth: { months: -1, icon: 'chevron-left' },
  nextMonth: { months: 1, icon: 'chevron-right' },
  nextYear: { months: 12, icon: 'chevrons-right' },
} as const;

/** A calendar page, Monday first, from which a date is picked. */
export function MonthGrid({ date, onPick }: { date: CivilDate; onPick(date: CivilDate): void }) {
  const t = useT();
  const language = useLanguage();
  const [first, setFirst] = useState(monthStart(date));
  const blanks = (weekdayOf(first) + 6) % 7;
  const title = capitalised(dateText(first, language, 'month'));
  useChangeSpoken(title);
  const large = useLargeText();

  const jump = (name: keyof typeof JUMPS) => {
    const target = monthStart(first, JUMPS[name].months);
    return (
      <IconButton
        icon={JUMPS[name].icon}
        label={t(`common.${name}`)}
        disabled={!isSupportedDate(target)}
        onPress={() => setFirst(target)}
      />
    );
  };

  const heading = (
    <Txt variant="strong" aria-live="polite" className={`text-center ${large ? '' : 'flex-1'}`}>
      {title}
    </Txt>
  );

  return (
    <View className="-mx-3 gap-2">
      {large && heading}
      <View className="flex-row items-center justify-around">
        {jump('previousYear')}
        {jump('previousMonth')}
        {!large && heading}
        {jump('nextMonth')}
        {jump('nextYear')}
      </View>
      <View className="min-h-72 flex-row flex-wrap content-start">
        {WEEK.map((column) => (
          <Txt
            key={column}
            aria-hidden
            variant="custom"
            tone="muted"
            allowFontScaling={false}
            className="h-6 text-center text-[12px]"
            style={COLUMN}
          >
            {dateText(addDays(first, column - blanks), language, 'weekday')}
          </Txt>
        ))}
        {WEEK.slice(0, blanks).map((column) => (
          <View key={column} style={COLUMN} />
        ))}
        {gregorianMonthDates(first).map((day) => (
          <Pressable
            key={day}
            role="button"
            aria-label={dateText(day, language, 'full')}
            aria-current={day === date ? 'date' : undefined}
            accessibilityState={{ selected: day === date }}
            onPress={() => onPick(day)}
            className={`min-h-11 items-center justify-center rounded-full active:opacity-60 ${day === date ? 'bg-accent' : 'bg-transparent'}`}
            style={COLUMN}
          >
            <Txt tone={day === date ? 'onAccent' : 'ink'} figures>
              {dayOfMonth(day)}
            </Txt>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
