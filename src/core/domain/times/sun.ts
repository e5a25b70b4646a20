import { DAY, SECOND } from '../calendar/civilDate';

export const RADIAN = Math.PI / 180;
export const TURN = 2 * Math.PI;

/**
 * The sun around one transit, as a function of its hour angle `h` in radians:
 * the instant is `noon + h × msPerRadian`, and sin(declination) is `sine + h × (slope + h × bend)`.
 */
export interface SunDay {
  noon: number;
  msPerRadian: number;
  sine: number;
  slope: number;
  bend: number;
}

const J2000 = Date.UTC(2000, 0, 1, 12);
const ARCSECOND = RADIAN / 3600;
/** Terrestrial time's lead on UTC. An error of 10 s in it moves an event by about 0.03 s. */
const DELTA_T_DAYS = (69.2 * SECOND) / DAY;
const MEAN_MOTION = 0.98564736 * RADIAN;

const { sin, cos } = Math;

/** The pull of the Moon, Venus, Jupiter and Mars on the Earth's longitude: VSOP87's main terms. */
function perturbation(millennia: number): number {
  return (
    1e-8 *
    (3497 * cos(2.7441 + 5753.3849 * millennia) +
      3418 * cos(2.8289 + 3.5231 * millennia) +
      3136 * cos(3.6277 + 77713.7715 * millennia) +
      2676 * cos(4.4181 + 7860.4194 * millennia) +
      2343 * cos(6.1352 + 3930.2097 * millennia) +
      1324 * cos(0.7425 + 11506.7698 * millennia) +
      1273 * cos(2.0371 + 529.691 * millennia) +
      1199 * cos(1.1096 + 1577.3435 * millennia) +
      990 * cos(5.233 + 5884.927 * millennia) +
      902 * cos(2.045 + 26.298 * millennia) -
      348)
  );
}

/**
 * The apparent sun on the day of a local mean noon (Meeus, Astronomical Algorithms, ch. 12, 22, 25).
 * One position with its rates of change follows the sun to a fraction of a second over that day.
 */
export function sunAround(meanNoon: number): SunDay {
  const days = (meanNoon - J2000) / DAY;
  const centuries = (days + DELTA_T_DAYS) / 36525;

  const meanLongitude = (280.46646 + centuries * (36000.76983 + centuries * 0.0003032)) * RADIAN;
  const anomaly = (357.52911 + centuries * (35999.05029 - centuries * 0.0001537)) * RADIAN;
  const sinM = sin(anomaly);
  const cosM = cos(anomaly);
  const first = (1.914602 - 0.004817 * centuries) * RADIAN;
  const second = (0.019993 - 0.000101 * centuries) * RADIAN;
  const centre = sinM * (first + 2 * second * cosM + 0.000289 * RADIAN * (3 - 4 * sinM * sinM));

  const node = (125.04452 - 1934.136261 * centuries) * RADIAN;
  const nutation = (-17.2 * sin(node) - 1.32 * sin(2 * meanLongitude)) * ARCSECOND;
  const aberration = (-20.49 - 0.34 * cosM) * ARCSECOND;
  const longitude = meanLongitude + centre + perturbation(centuries / 10) + nutation + aberration;
  const tilt =
    (84381.448 - 46.815 * centuries + 9.2 * cos(node) + 0.57 * cos(2 * meanLongitude)) * ARCSECOND;

  const sinTilt = sin(tilt);
  const cosTilt = cos(tilt);
  const sinL = sin(longitude);
  const cosL = cos(longitude);
  const speed = MEAN_MOTION * (1 + first * cosM + 2 * second * (1 - 2 * sinM * sinM));
  const speedUp = -MEAN_MOTION * MEAN_MOTION * first * sinM;
  const sine = sinTilt * sinL;
  const sinePerDay = sinTilt * cosL * speed;

  const sidereal = 280.46061837 * RADIAN + MEAN_MOTION * days + nutation * cosTilt;
  const ahead = sidereal - Math.atan2(cosTilt * sinL, cosL);
  const radiansPerDay = TURN + MEAN_MOTION - (speed * cosTilt) / (1 - sine * sine);
  const daysToTransit = (TURN * Math.round(ahead / TURN) - ahead) / radiansPerDay;

  return {
    noon: meanNoon + daysToTransit * DAY,
    msPerRadian: DAY / radiansPerDay,
    sine: sine + sinePerDay * daysToTransit,
    slope: sinePerDay / radiansPerDay,
    bend: (sinTilt * cosL * speedUp - sine * speed * speed) / (2 * radiansPerDay * radiansPerDay),
  };
}

export const sinDeclination = (sun: SunDay, hourAngle: number): number =>
  sun.sine + hourAngle * (sun.slope + hourAngle * sun.bend);
