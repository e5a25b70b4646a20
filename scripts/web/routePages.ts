import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { TOPICS } from '@/src/core/domain/learn/article';
import { SURAHS } from '@/src/core/domain/quran/surahs';

const PARAMETERS: Record<string, readonly (string | number)[]> = {
  '[topic]': TOPICS,
  '[number]': SURAHS.map((surah) => surah.number),
};

/** Copies the page to every route's path, so that a link works on a server without rewrites. */
export function writeRoutePages(folder: string) {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+|index/.test(file))
    .map((file) => file.replace(/\(\w+\).|\.tsx$/g, ''))
    .flatMap((route) => {
      const [parameter = ''] = /\[\w+\]/.exec(route) ?? [];
      return (
        PARAMETERS[parameter]?.map((value) => route.replace(parameter, String(value))) ?? route
      );
    });
  for (const page of ['404.html', ...routes.map((route) => join(route, 'index.html'))]) {
    cpSync(join(folder, 'index.html'), join(folder, page));
  }
}
