// Builds the web app and runs the browser tests on it. Arguments go to Playwright.
import { execFileSync } from 'node:child_process';

import { ensureChromium } from './chromium';

ensureChromium();
execFileSync('npm', ['run', '-s', 'build'], { stdio: 'inherit' });
execFileSync('npx', ['playwright', 'test', ...process.argv.slice(2)], { stdio: 'inherit' });
