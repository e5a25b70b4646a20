// Writes the web app to dist/, or to the folder given.
import { execFileSync } from 'node:child_process';

import { makeInstallable } from './web/installable';
import { writeRoutePages } from './web/routePages';

async function main(folder: string) {
  const expo = [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', folder];
  execFileSync(process.execPath, expo, { stdio: ['ignore', 'ignore', 'inherit'] });
  await makeInstallable(folder);
  // After the worker's list is made: it answers every route with the one page.
  writeRoutePages(folder);
}

void main(process.argv[2] ?? 'dist');
