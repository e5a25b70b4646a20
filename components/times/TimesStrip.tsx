import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useLargeText } from '@/hooks/useLargeText';
import { useT } from '@/providers/LanguageProvider';
import type { Zone } from '@/src/core/domain/calendar/zones';
import { TIME_NAMES, type TimeName } from '@/src/core/domain/times/names';
import type { PrayerDay } from '@/src/core/domain/times/prayerDay';

import { columnName } from './wording';

/** A day's six times side by side. */
export function TimesStrip({
  day,
  zone,
  marked,
}: {
  day: PrayerDay;
  zone: Zone;
  marked?: TimeName;
}) {
  const t = useT();
  const clockText = useClockFormat();
  const large = useLargeText();
  return (
    <View className="flex-row flex-wrap gap-x-0.5 gap-y-1">
      {TIME_NAMES.map((name) => (
        <View key={name} accessible className={`grow items-center ${large ? 'min-w-[30%]' : ''}`}>
          <Txt variant="caption" tone={name === marked ? 'accent' : 'muted'}>
            {columnName(name, t)}
          </Txt>
          <Txt
            testID={`strip-${name}`}
            variant="label"
            tone={name === marked ? 'accent' : 'ink'}
            figures
          >
            {clockText(day[name].at, zone, { bare: true })}
          </Txt>
        </View>
      ))}
    </View>
  );
}
