import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/**
 * Holds what only a test or development run may see: a local host and stand-in tones. Metro reads
 * it only under the returned `env`, and neither `generated/` proper nor the app's configuration is
 * touched, so nothing here can reach a user's build, even through a cache.
 */
export function createOverlay(name: string, hostAddress: string) {
  const root = join('generated/overlays', name);
  rmSync(root, { recursive: true, force: true });
  function folderFor(job: string) {
    mkdirSync(join(root, job), { recursive: true });
    return join(root, job);
  }

  writeFileSync(join(folderFor('host'), 'index.json'), JSON.stringify(hostAddress));
  const env = {
    ...process.env,
    EXPO_OVERRIDE_METRO_CONFIG: resolve('scripts/audio/overlay.metro.js'),
    GENERATED_OVERLAY: root,
  };
  return { folderFor, env };
}
