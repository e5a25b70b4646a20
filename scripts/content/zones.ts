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

/** `first offset;steps;letters`: each letter picks a step, `minutes since the last:new offset`. */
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
  return `${-offsets[first]!};${steps.join(' ')};${letters}`;
}

/** Names with the same history, as lists of one zone's spellings with its current name first. */
function zonesAmong(names: string[]): string[][] {
  // Oslo shares Berlin's rules but is a country's own zone, so it keeps its name.
  const [first = names[0]!, ...others] = names.filter((name) => name in meta.zones);
  const older = names.filter((name) => name !== first && !others.includes(name));
  return [[first, ...older], ...others.map((name) => [name])];
}

export const job: ContentJob = {
  build(folder) {
    const links = packed.links.map((link) => link.split('|') as [string, string]);
    const rules: Record<string, string[]> = {};
    for (const zone of packed.zones.map(moment.tz.unpack)) {
      const linked = links.filter(([target]) => target === zone.name).map(([, name]) => name);
      const zones = zonesAmong([zone.name, ...linked]).map((spellings) => spellings.join('='));
      (rules[packRules(zone)] ??= []).push(...zones);
    }
    writeFileSync(join(folder, 'rules.json'), JSON.stringify(rules));
  },
};
