import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { ReminderBell } from '@/components/reminders/ReminderBell';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useLargeText } from '@/hooks/useLargeText';
import { signedText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import type { DayRow } from '@/src/core/application/times/dayRows';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';
import { wallClock } from '@/src/core/domain/calendar/zones';
import type { TimeName } from '@/src/core/domain/times/names';

const ICONS: Record<TimeName, IconName> = {
  fajr: 'star',
  sunrise: 'sunrise',
  dhuhr: 'sun',
  asr: 'clock',
  maghrib: 'sunset',
  isha: 'moon',
};

interface Props<Row> {
  row: Row;
  date: CivilDate;
  times: PlaceTimes;
}

/** The small print under a name: what makes this time other than it looks. */
function RowNotes({ row, date, times, isNext }: Props<DayRow> & { isNext?: boolean }) {
  const t = useT();
  const language = useLanguage();
  const falls = wallClock(row.at, times.zone).date;
  const adjustment = row.main && times.dayAt(date)[row.name].adjustmentApplied;
  const notes = [
    isNext && t('today.next'),
    row.estimated && t('today.estimated'),
    adjustment && t('common.minutes', { value: signedText(adjustment, language) }),
    falls !== date && t(falls > date ? 'today.afterMidnight' : 'today.eveningBefore'),
  ].filter(Boolean);
  return notes.length ? (
    <Txt variant="caption" tone="muted">
      {notes.join(' · ')}
    </Txt>
  ) : null;
}

export function MainTimeRow({
  isNext,
  onExplain,
  ...props
}: Props<DayRow & { main: true }> & { isNext: boolean; onExplain(): void }) {
  const t = useT();
  const clockText = useClockFormat();
  const { name, at } = props.row;
  const title = t(`common.times.${name}`);
  const time = clockText(at, props.times.zone);
  const tone = isNext ? 'accent' : 'ink';
  const large = useLargeText();
  return (
    <View
      testID={`row-${name}`}
      aria-current={isNext ? 'time' : undefined}
      className={`flex-row flex-wrap items-center justify-end pr-1 ${isNext ? 'bg-wash' : 'bg-card'}`}
    >
      <Pressable
        role="button"
        accessibilityHint={name === 'sunrise' ? undefined : t('today.openGuide')}
        onPress={
          name === 'sunrise'
            ? onExplain
            : () => router.navigate({ pathname: '/pray', params: { prayer: name } })
        }
        className={`min-h-[52px] flex-row items-center gap-3 py-1.5 pl-4 active:opacity-60 ${large ? 'w-full' : 'min-w-[120px] flex-1'}`}
      >
        <Icon name={ICONS[name]} size={18} tone={isNext ? 'accent' : 'muted'} />
        <View className="flex-1">
          <Txt tone={tone} className={isNext ? 'font-bold' : 'font-medium'}>
            {title}
          </Txt>
          <RowNotes {...props} isNext={isNext} />
        </View>
      </Pressable>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={t('today.explain', { name: title, time })}
          onPress={onExplain}
          className="min-h-[52px] flex-row items-center gap-1.5 px-2 active:opacity-60"
        >
          <Txt testID={`time-${name}`} variant="heading" tone={tone} figures>
            {time}
          </Txt>
          <Icon name="info" size={14} tone="muted" />
        </Pressable>
        <View className="w-11">{name !== 'sunrise' && <ReminderBell prayer={name} />}</View>
      </View>
    </View>
  );
}

export function OtherTimeRow(props: Props<DayRow & { main: false }>) {
  const t = useT();
  const clockText = useClockFormat();
  const { row, times } = props;
  const otherAsr = times.settings.asr === 'hanafi' ? 'standard' : 'hanafi';
  const large = useLargeText();
  return (
    <View
      accessible
      testID={`row-${row.name}`}
      className={`min-h-10 flex-row flex-wrap items-center justify-end gap-x-2 py-1.5 pl-[46px] ${large ? '' : 'pr-[76px]'}`}
    >
      <View className={large ? 'w-full' : 'min-w-20 flex-1'}>
        <Txt variant="small" tone="muted">
          {row.name === 'otherAsr' ? t(`today.asrIs.${otherAsr}`) : t(`today.other.${row.name}`)}
        </Txt>
        <RowNotes {...props} />
      </View>
      <Txt
        testID={`time-${row.name}`}
        variant="label"
        tone="muted"
        figures
        className={large ? 'pr-[76px]' : ''}
      >
        {clockText(row.at, times.zone)}
      </Txt>
    </View>
  );
}
