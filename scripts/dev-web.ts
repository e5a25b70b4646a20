// Opens the web app for development, beside a recitation host with a few short surahs.
// Arguments go to `expo start`.
import address from '@/generated/host/index.json';
import { BUNDLED_RECITER } from '@/src/core/domain/recitation/reciters';

import { HOST_FOLDER, serveHostFolder, writeTrack } from './audio/hostFolder';
import { createOverlay } from './audio/overlay';
import { runTool } from './runTool';

const SHORT_SURAHS = [93, 94, 95, 97, 110];

async function startLocalHost() {
  try {
    for (const surah of SHORT_SURAHS) {
      await writeTrack(HOST_FOLDER, { reciterId: BUNDLED_RECITER.id, surah });
    }
    console.log(`Surahs ${SHORT_SURAHS.join(', ')} can be heard in the reader.`);
  } catch (error) {
    console.warn(`${(error as Error).message}\nThe app opens without that recitation.`);
  }
  const host = await serveHostFolder(HOST_FOLDER, Number(process.env.RECITATION_PORT ?? 0));
  console.log(`Serving ${HOST_FOLDER}/ at ${host}`);
  return createOverlay('web', host).env;
}

async function main() {
  const env = address ? process.env : await startLocalHost();
  await runTool('expo/bin/cli', ['start', '--web', ...process.argv.slice(2)], env);
  process.exit();
}

void main();
