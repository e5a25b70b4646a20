// Parses each guidance article into a text asset of blocks, so that neither the articles nor a
// Markdown parser weigh on the bundle.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES, type Language } from '../../src/core/domain/language';
import { TOPICS, type Topic } from '../../src/core/domain/learn/article';
import { parseArticle } from '../articles/parseArticle';
import { loadPassages, meaningsFile, SUPPLICATIONS_FILE } from '../articles/passages';
import type { ContentJob } from '../content';

const sourceOf = (language: Language, topic: Topic) => `src/data/articles/${language}/${topic}.md`;

export const job: ContentJob = {
  inputs: [
    'scripts/articles/parseArticle.ts',
    'scripts/articles/passages.ts',
    SUPPLICATIONS_FILE,
    ...LANGUAGES.map(meaningsFile),
    ...LANGUAGES.flatMap((language) => TOPICS.map((topic) => sourceOf(language, topic))),
  ],
  build(folder) {
    const passagesIn = loadPassages();

    const writeArticle = (language: Language, topic: Topic) => {
      const source = sourceOf(language, topic);
      const file = `${language}_${topic}.txt`;
      try {
        const blocks = parseArticle(readFileSync(source, 'utf8'), passagesIn(language));
        writeFileSync(join(folder, file), JSON.stringify(blocks));
      } catch (error) {
        throw new Error(`${source}: ${(error as Error).message}`);
      }
      return `${topic}: require('./${file}') as number`;
    };

    const rows = LANGUAGES.map(
      (language) =>
        `  ${language}: { ${TOPICS.map((topic) => writeArticle(language, topic)).join(', ')} },\n`,
    );
    writeFileSync(join(folder, 'assets.ts'), `export const ARTICLES = {\n${rows.join('')}};\n`);
  },
};
