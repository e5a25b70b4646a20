// Packs the IANA zone rules for the supported years. `domain/calendar/zones.ts` reads the format.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import moment from 'moment-timezone';
import meta from 'moment-timezone/data/meta/latest.json';
import packed from 'moment-timezone/data/packed/latest.json';
import type { ContentJob } from '../content';

// A margin on each side serves the days beside the first and the last supported date.
const FROM = Date.UTC(1999, 11, 1);
const UNTIL = Date.UTC(2077, 1, 1);
const FIRST_STEP_CODE = 'A'.charCodeAt(0);

/** `first offset|steps|letters`: each letter picks a step, `minutes since the last:new offset`. */
function packRules({ offsets, untils }: moment.UnpackedZone): string {
  const first = untils.findIndex((until) => until > FROM);
  const steps: string[] = [];
  let letters = '';
  let last = 0;
  for (let i = first; untils[i]! < UNTIL; i++) {
    if (offsets[i + 1] === offsets[i]) continue;
    const step = `${((untils[i]! - last) / 60_000).toString(36)}:${-offsets[i + 1]!}`;
    if (!steps.includes(step)) steps.push(step);
    letters += String.fromCharCode(FIRST_STEP_CODE + steps.indexOf(step));
    last = untils[i]!;
  }
  return `${-offsets[first]!}|${steps.join(' ')}|${letters}`;
}

export const job: ContentJob = {
  build(folder) {
    const rulesOf = new Map(
      packed.zones.map(moment.tz.unpack).map((zone) => [zone.name, packRules(zone)]),
    );
    // Each entry is a zone's name, then its other spellings.
    const spellings = new Map([...rulesOf.keys()].map((name) => [name, [name]]));
    for (const link of packed.links) {
      const [target, name] = link.split('|') as [string, string];
      // Oslo shares Berlin's rules but is a country's own zone, so it keeps its name.
      if (name in meta.zones) {
        rulesOf.set(name, rulesOf.get(target)!);
        spellings.set(name, [name]);
      } else spellings.get(target)!.push(name);
    }
    const rules: Record<string, string[]> = {};
    for (const [name, rule] of rulesOf) (rules[rule] ??= []).push(spellings.get(name)!.join('='));
    writeFileSync(join(folder, 'rules.json'), JSON.stringify(rules));
  },
};
