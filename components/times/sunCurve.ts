import type { CivilDate } from '@/src/core/domain/calendar/civilDate';
import type { Site } from '@/src/core/domain/times/prayerDay';
import { sunAltitudeAt, sunPath } from '@/src/core/domain/times/sunPath';

const STEPS = 48;
const MARGIN = 10;
/** The night is drawn flatter, so that a winter day still shows as an arc. */
const NIGHT_SCALE = 0.4;

const drawn = (altitude: number) => (altitude < 0 ? altitude * NIGHT_SCALE : altitude);

/** Lays a day's sun path out in a box, with the horizon always inside it. */
export function sunCurve(date: CivilDate, site: Site, width: number, height: number) {
  const path = sunPath(date, site, STEPS);
  const altitudes = path.map((point) => drawn(point.altitude));
  const [top, bottom] = [Math.max(5, ...altitudes), Math.min(-5, ...altitudes)];
  const [first, last] = [path[0]!.at, path[STEPS]!.at];

  const x = (at: number) =>
    MARGIN + Math.min(1, Math.max(0, (at - first) / (last - first))) * (width - 2 * MARGIN);
  const y = (altitude: number) =>
    MARGIN + ((top - drawn(altitude)) / (top - bottom)) * (height - 2 * MARGIN);
  const through = (heightOf: (altitude: number) => number) =>
    path
      .map(({ at, altitude }) => `${x(at).toFixed(1)} ${y(heightOf(altitude)).toFixed(1)}`)
      .join('L');

  return {
    horizon: y(0),
    line: `M${through((altitude) => altitude)}`,
    daylight: `M${x(first)} ${y(0)}L${through((altitude) => Math.max(0, altitude))}V${y(0)}Z`,
    pointAt: (at: number) => ({ cx: x(at), cy: y(sunAltitudeAt(at, site)) }),
  };
}
