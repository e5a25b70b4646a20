import type { Fix } from '@/src/core/application/places/sources';

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export function toFix({ coords }: Position): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyKm: (coords.accuracy ?? 0) / 1000 };
}
