import { ARTICLES } from '@/generated/articles/assets';
import type { Language } from '@/src/core/domain/language';
import type { Block, Topic } from '@/src/core/domain/learn/article';
import { readTextAsset } from '@/src/core/infrastructure/assets/readTextAsset';

export async function readArticle(topic: Topic, language: Language): Promise<Block[]> {
  return JSON.parse(await readTextAsset(ARTICLES[language][topic])) as Block[];
}
