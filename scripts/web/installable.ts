import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { PALETTES } from '@/constants/palette';

const ICON_SIZES = [192, 512];
const LARGEST_FILE = 16 * 2 ** 20;

const MANIFEST = {
  name: 'Prayer Guide',
  short_name: 'Prayer Guide',
  start_url: '/',
  display: 'standalone',
  orientation: 'portrait',
  background_color: PALETTES.light.page,
  theme_color: PALETTES.light.page,
  icons: ICON_SIZES.map((size) => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

const HEAD = `<link rel="manifest" href="/manifest.json"><link rel="apple-touch-icon" href="/icon-192.png">
<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

/** Adds the manifest, and a service worker that keeps every file for offline use. */
export async function makeInstallable(folder: string) {
  for (const size of ICON_SIZES)
    copyFileSync(`generated/icons/web-${size}.png`, join(folder, `icon-${size}.png`));
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(MANIFEST));
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${HEAD}</head>`));

  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules/, where the fonts land.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: ['scripts/web/serviceWorker.js'],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { 'self.PRECACHE': JSON.stringify(manifestEntries) },
  });
}
