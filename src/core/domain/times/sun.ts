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
  /** cos(declination) at noon, and the share of it that is lost as `sine` grows by 1. */
  cosine: number;
  stretch: number;
}

const J2000 = Date.UTC(2000, 0, 1, 12);
const CENTURY = 36525;
const ARCSECOND = RADIAN / 3600;
/** Terrestrial time's lead on UTC. An error of 10 s in it moves an event by about 0.03 s. */
const DELTA_T_DAYS = (69.2 * SECOND) / DAY;
const MEAN_MOTION = 0.98564736 * RADIAN;
const SIDEREAL_RATE = TURN + MEAN_MOTION;
const SIDEREAL_AT_J2000 = 280.46061837 * RADIAN;
const ABERRATION = -20.49 * ARCSECOND;

const { atan2, cos, round, sin, sqrt } = Math;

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
  const centuries = (days + DELTA_T_DAYS) / CENTURY;

  const meanLongitude = (280.46646 + centuries * (36000.76983 + centuries * 0.0003032)) * RADIAN;
  const anomaly = (357.52911 + centuries * 35999.05029) * RADIAN;
  const sinM = sin(anomaly);
  const cosM = cos(anomaly);
  // The equation of the centre, in radians, as a polynomial in cos M.
  const main = 0.03341105 - 0.00008407 * centuries;
  const centre = sinM * (main + cosM * (0.000697 + cosM * 0.0000202));

  const node = (125.04452 - 1934.136261 * centuries) * RADIAN;
  const halfYear = 2 * meanLongitude;
  const nutation = (-17.2 * sin(node) - 1.32 * sin(halfYear)) * ARCSECOND;
  const longitude = meanLongitude + centre + perturbation(centuries / 10) + nutation + ABERRATION;
  const tilt =
    (84381.448 - 46.815 * centuries + 9.2 * cos(node) + 0.57 * cos(halfYear)) * ARCSECOND;

  const sinTilt = sin(tilt);
  const cosTilt = cos(tilt);
  const sinL = sin(longitude);
  const cosL = cos(longitude);
  const sine = sinTilt * sinL;
  const cosineSquared = 1 - sine * sine;
  // Radians of longitude a day, then the same for each radian of hour angle.
  const speed = MEAN_MOTION * (0.9993 + cosM * (main + cosM * 0.0014));
  const radiansPerDay = SIDEREAL_RATE - (speed * cosTilt) / cosineSquared;
  const pace = speed / radiansPerDay;
  const slope = sinTilt * cosL * pace;

  const sidereal = SIDEREAL_AT_J2000 + MEAN_MOTION * days + nutation * cosTilt;
  const ahead = sidereal - atan2(cosTilt * sinL, cosL);
  const toTransit = TURN * round(ahead / TURN) - ahead;
  const msPerRadian = DAY / radiansPerDay;
  const noonSine = sine + slope * toTransit;

  return {
    noon: meanNoon + toTransit * msPerRadian,
    msPerRadian,
    sine: noonSine,
    slope,
    bend: -0.5 * pace * (sine * pace + slope * main * sinM),
    cosine: sqrt(1 - noonSine * noonSine),
    stretch: sine / cosineSquared,
  };
}

export const sinDeclination = (sun: SunDay, hourAngle: number): number =>
  sun.sine + hourAngle * (sun.slope + hourAngle * sun.bend);
