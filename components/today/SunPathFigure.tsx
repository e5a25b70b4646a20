import { Fragment, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { sunCurve } from '@/components/times/sunCurve';
import { TimesStrip } from '@/components/times/TimesStrip';
import { useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import { TIME_NAMES, type TimeName } from '@/src/core/domain/times/names';
import type { PrayerDay, Site } from '@/src/core/domain/times/prayerDay';

const [WIDTH, CURVE_HEIGHT, HEIGHT] = [320, 100, 116];

/** The day's sun path. A line joins each time to its label, so labels never collide. */
export function SunPathFigure({
  day,
  site,
  marked,
}: {
  day: PrayerDay;
  site: Site;
  marked: TimeName;
}) {
  const t = useT();
  const { accent, card, outline } = usePalette();
  const curve = useMemo(() => sunCurve(day.date, site, WIDTH, CURVE_HEIGHT), [day.date, site]);
  return (
    <View className="gap-1">
      <View
        accessible
        role="img"
        aria-label={t('today.why.sunPath')}
        style={{ aspectRatio: WIDTH / HEIGHT }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={curve.daylight} fill={accent} opacity={0.15} />
          <Line x2={WIDTH} y1={curve.horizon} y2={curve.horizon} stroke={outline} />
          <Path d={curve.line} fill="none" stroke={accent} strokeWidth={2} />
          {TIME_NAMES.map((name, index) => {
            const { cx, cy } = curve.pointAt(day[name].at);
            const labelX = ((index + 0.5) * WIDTH) / TIME_NAMES.length;
            const isMarked = name === marked;
            return (
              <Fragment key={name}>
                <Path
                  d={`M${cx} ${cy}V${CURVE_HEIGHT - 4}L${labelX} ${HEIGHT}`}
                  fill="none"
                  stroke={isMarked ? accent : outline}
                  strokeDasharray={isMarked ? undefined : '2 3'}
                />
                <Circle
                  cx={cx}
                  cy={cy}
                  r={isMarked ? 6 : 4}
                  fill={isMarked ? accent : card}
                  stroke={accent}
                  strokeWidth={1.5}
                />
              </Fragment>
            );
          })}
        </Svg>
      </View>
      <TimesStrip day={day} zone={site.zone} marked={marked} />
    </View>
  );
}
