import packedRules from '@/generated/zones/rules.json';
import { type CivilDate, DAY, MINUTE, utcDateOf } from './civilDate';

export interface Zone {
  /** The current IANA name: Asia/Kolkata, also when found as Asia/Calcutta. */
  name: string;
  /** Minutes east of UTC at an instant. */
  offsetAt(instant: number): number;
}

interface WallClock {
  date: CivilDate;
  hour: number;
  minute: number;
}

const FIRST_STEP_CODE = 'A'.charCodeAt(0);

/** Reads the format that `scripts/content/zones.ts` writes. */
function unpack(name: string, packed: string): Zone {
  const [firstOffset, stepList, letters] = packed.split(';') as [string, string, string];
  const steps = stepList.split(' ').map((step) => step.split(':') as [string, string]);
  const offsets = [Number(firstOffset)];
  const changes: number[] = [];
  for (let i = 0, instant = 0; i < letters.length; i++) {
    const [minutes, offset] = steps[letters.charCodeAt(i) - FIRST_STEP_CODE]!;
    instant += parseInt(minutes, 36) * MINUTE;
    changes.push(instant);
    offsets.push(Number(offset));
  }
  return {
    name,
    offsetAt(instant) {
      let low = 0;
      let high = changes.length;
      while (low < high) {
        const middle = (low + high) >> 1;
        if (changes[middle]! <= instant) low = middle + 1;
        else high = middle;
      }
      return offsets[low]!;
    },
  };
}

interface Entry {
  name: string;
  packed: string;
  zone?: Zone;
}

let entries: Map<string, Entry> | undefined;

function indexEntries() {
  const index = new Map<string, Entry>();
  for (const [packed, zones] of Object.entries<string[]>(packedRules)) {
    for (const zone of zones) {
      const spellings = zone.split('=');
      const entry = { name: spellings[0]!, packed };
      for (const spelling of spellings) index.set(spelling.toLowerCase(), entry);
    }
  }
  return index;
}

/** A zone by the bundled rules, which may be newer than the phone's. One object for each zone. */
export function findZone(name: string): Zone | undefined {
  const entry = (entries ??= indexEntries()).get(name.toLowerCase());
  return entry && (entry.zone ??= unpack(entry.name, entry.packed));
}

/** What the zone's clocks show at an instant. */
export function wallClock(instant: number, zone: Zone): WallClock {
  const shifted = instant + zone.offsetAt(instant) * MINUTE;
  const minutes = Math.floor((((shifted % DAY) + DAY) % DAY) / MINUTE);
  return { date: utcDateOf(shifted), hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

/**
 * The instant at which the zone's clocks show a time. A time that a clock change repeats gives its
 * first occurrence, and one that it skips is read by the offset before the change.
 */
export function instantAt(date: CivilDate, minutesIntoDay: number, zone: Zone): number {
  const wall = Date.parse(date) + minutesIntoDay * MINUTE;
  const before = zone.offsetAt(wall - DAY);
  const after = zone.offsetAt(wall + DAY);
  const holds = (offset: number) => zone.offsetAt(wall - offset * MINUTE) === offset;
  return wall - (!holds(before) && holds(after) ? after : before) * MINUTE;
}
