import type { City } from '../../domain/places/cityList';
import type { Point } from '../../domain/places/point';

export interface CitySource {
  /** The best matches first. Rejects when the source can't be reached. */
  searchCities(query: string): Promise<City[]>;
  /** Gets ready for a search that is likely to come. */
  prepare?(): Promise<unknown>;
  nearestCity(point: Point): Promise<City>;
  /** The IANA zone by a coarse map of borders. */
  zoneAt(point: Point): Promise<string>;
}

export interface Fix extends Point {
  /** How far off it may be. */
  accuracyKm: number;
}

export const NO_FIX = ['denied', 'off', 'timeout'] as const;
export type NoFix = (typeof NO_FIX)[number];

export interface PositionSource {
  /** A quiet call shows no prompt or dialog. Never rejects. */
  fix(mode: 'asking' | 'quiet'): Promise<Fix | NoFix>;
}

export const FIX_TIMEOUT_MS = 15_000;
/** The age up to which a position that the device already has will do. */
export const FIX_MAX_AGE_MS = 5 * 60_000;
