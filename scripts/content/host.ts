// Hands the web app the recitation host of `app.config.ts`. The web's own copy of the configuration
// will not do: Metro caches it, and would go on serving an old address.
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getConfig } from 'expo/config';

import { usableHostAddress } from '@/src/core/domain/recitation/hostAddress';

import type { ContentJob } from '../content';

export const job: ContentJob = {
  build(folder) {
    // Expo reads this file too.
    if (existsSync('.env')) process.loadEnvFile();
    const configured = getConfig(process.cwd(), { skipPlugins: true }).exp.extra?.recitationHost;
    const address = usableHostAddress(configured, process.env.RELEASE !== '1');
    if (configured && !address) {
      throw new Error(
        `RECITATION_HOST must be the https:// address of a folder, or outside a release a local http:// one. It is "${configured}".`,
      );
    }
    writeFileSync(join(folder, 'index.json'), JSON.stringify(address ?? ''));
    // The address comes from the environment, which no stamp covers.
    return 'partial';
  },
};
