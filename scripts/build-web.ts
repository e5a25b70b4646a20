// Writes the web app to dist/, or to the folder given.
import { execSync } from 'node:child_process';

const folder = process.argv[2] ?? 'dist';
execSync(`npx expo export -p web --output-dir ${folder}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});
