import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { sunCurve } from '@/components/times/sunCurve';
import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useClockValue } from '@/hooks/useClockValue';
import { useLargeText } from '@/hooks/useLargeText';
import { durationText, twoDigits } from '@/lib/formats';
import { useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import type { UpcomingPrayer } from '@/src/core/application/times/timetable';
import { MINUTE, SECOND } from '@/src/core/domain/calendar/civilDate';
import { wallClock } from '@/src/core/domain/calendar/zones';
import { PRAYER_NAMES } from '@/src/core/domain/times/names';

const [WIDTH, HEIGHT] = [320, 72];

function Countdown({ until }: { until: number }) {
  const t = useT();
  const left = useClockValue((now) => Math.max(0, Math.ceil((until - now) / SECOND)));
  return (
    <Txt
      role="timer"
      // To the minute, or a screen reader would never finish saying it.
      aria-label={t('today.timeLeft', { duration: durationText(Math.ceil(left / 60) * 60, t) })}
      variant="custom"
      tone="onHero"
      figures
      className="text-3xl"
    >
      {`${Math.floor(left / 3600)}:${twoDigits(Math.floor(left / 60) % 60)}:${twoDigits(left % 60)}`}
    </Txt>
  );
}

function SunNow({ times: { today, site, dayAt }, next }: Props) {
  const { onHero, hero, sun } = usePalette();
  const now = useClockValue((instant) => instant - (instant % MINUTE));
  const curve = useMemo(() => sunCurve(today, site, WIDTH, HEIGHT), [today, site]);
  const position = curve.pointAt(now);
  const day = dayAt(today);
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={curve.daylight} fill={onHero} opacity={0.16} />
        <Line x2={WIDTH} y1={curve.horizon} y2={curve.horizon} stroke={onHero} opacity={0.3} />
        <Path d={curve.line} fill="none" stroke={onHero} strokeWidth={1.5} opacity={0.7} />
        {PRAYER_NAMES.map((name) => (
          <Circle
            key={name}
            {...curve.pointAt(day[name].at)}
            r={3.5}
            fill={day[name].at === next.at ? onHero : hero}
            stroke={onHero}
            strokeWidth={1.5}
          />
        ))}
        <Circle {...position} r={10} fill={sun} opacity={0.25} />
        <Circle {...position} r={5.5} fill={sun} />
      </Svg>
    </View>
  );
}

interface Props {
  times: PlaceTimes;
  next: UpcomingPrayer;
}

export function NextPrayerCard({ times, next }: Props) {
  const t = useT();
  const clockText = useClockFormat();
  const time = clockText(next.at, times.zone);
  const isTomorrow = wallClock(next.at, times.zone).date > times.today;
  const large = useLargeText();
  const when = [
    t(isTomorrow ? 'today.tomorrowAt' : 'today.at', { time }),
    ...(times.dayAt(next.date)[next.name].estimated ? [t('today.estimated')] : []),
  ];
  const beginsIn = (
    <Txt aria-hidden variant="small" tone="onHero">
      {t('today.beginsIn')}
    </Txt>
  );
  return (
    <View testID="next-prayer" className="gap-1 rounded-2xl bg-hero px-4 pb-2 pt-4">
      <View className="px-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Txt variant="small" tone="onHero">
            {t('today.nextPrayer')}
          </Txt>
          {!large && beginsIn}
        </View>
        <View className={large ? '' : 'flex-row flex-wrap items-baseline justify-between gap-x-3'}>
          <Txt
            role="heading"
            aria-level={2}
            variant="custom"
            tone="onHero"
            className="text-3xl font-bold"
          >
            {t(`common.times.${next.name}`)}
          </Txt>
          {large && beginsIn}
          <Countdown until={next.at} />
        </View>
        <Txt tone="onHero" figures>
          {when.join(' · ')}
        </Txt>
      </View>
      <SunNow times={times} next={next} />
    </View>
  );
}
