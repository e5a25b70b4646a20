// Builds the web app and runs the browser tests on it. Arguments go to Playwright.
// This build has a local recitation host, and tones for missing recordings, so it is not `dist/`.
import { serveHostFolder } from './audio/hostFolder';
import { createOverlay } from './audio/overlay';
import { writeTestClips, writeTestHost } from './audio/testSounds';
import { ensureChromium } from './chromium';
import { runTool } from './runTool';
import { serveFolder } from './serveFolder';

const APP_FOLDER = '.expo/e2e/app';
const HOST_FOLDER = '.expo/e2e/host';
const PORT = Number(process.env.E2E_PORT ?? 4173);

async function main() {
  ensureChromium();
  await writeTestHost(HOST_FOLDER);
  const host = await serveHostFolder(HOST_FOLDER, PORT + 1);
  const overlay = createOverlay('e2e', host);
  writeTestClips(overlay.folderFor('clips'));
  await runTool('tsx/cli', ['scripts/build-web.ts', APP_FOLDER], overlay.env);

  await serveFolder(APP_FOLDER, PORT);
  const env = { ...process.env, E2E_APP_FOLDER: APP_FOLDER, E2E_RECITATION_HOST: host };
  await runTool('@playwright/test/cli', ['test', ...process.argv.slice(2)], env);
  process.exit();
}

void main();
