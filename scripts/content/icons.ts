// Renders the one drawn mark into every icon that the platforms ask for.
import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ContentJob } from '../content';

const MARK = 'assets/icon.svg';
const TEAL = '#0F766E';
const SQUARE = `<rect width="1024" height="1024" fill="${TEAL}"/>`;
const TILE = `<rect width="1024" height="1024" rx="232" fill="${TEAL}"/>`;
const DISC = `<circle cx="512" cy="512" r="512" fill="${TEAL}"/>`;

interface Icon {
  pixels: number;
  /** Shrinks or grows the mark about the centre, to fit the platform's safe zone. */
  scale: number;
  ground?: string;
  white?: boolean;
}

const ICONS: Record<string, Icon> = {
  icon: { pixels: 1024, scale: 1, ground: SQUARE },
  // Launchers keep only a central circle, 66/108 of the width.
  adaptive: { pixels: 1024, scale: 0.66 },
  notification: { pixels: 96, scale: 1.3, white: true },
  // Its own disc lets the white mark read on the light page and the dark one.
  splash: { pixels: 1024, scale: 0.92, ground: DISC },
  favicon: { pixels: 48, scale: 1.2, ground: TILE },
  // A maskable icon keeps a central circle, 80% of the width.
  'web-192': { pixels: 192, scale: 0.92, ground: SQUARE },
  'web-512': { pixels: 512, scale: 0.92, ground: SQUARE },
};

function render(mark: string, { pixels, scale, ground = '', white }: Icon) {
  const inset = 512 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${ground}
    <g transform="translate(${inset} ${inset}) scale(${scale})">
      ${white ? mark.replace(/#[0-9A-F]{6}/gi, '#FFFFFF') : mark}
    </g>
  </svg>`;
  const fitTo = { mode: 'width', value: pixels } as const;
  return new Resvg(svg, { fitTo, font: { loadSystemFonts: false } }).render().asPng();
}

export const job: ContentJob = {
  inputs: [MARK],
  build(folder) {
    const mark = readFileSync(MARK, 'utf8');
    for (const [name, icon] of Object.entries(ICONS)) {
      writeFileSync(join(folder, `${name}.png`), render(mark, icon));
    }
  },
};
