import { useEffect, useState } from 'react';

import { useLanguage } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Block, Topic } from '@/src/core/domain/learn/article';

/** An article in the user's language, read from its asset when it is opened. */
export function useArticle(topic: Topic) {
  const { readArticle } = useServices();
  const language = useLanguage();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ request: string; blocks?: Block[] }>();
  const request = `${topic} ${language} ${attempt}`;

  useEffect(() => {
    let wanted = true;
    void readArticle(topic, language)
      .catch(() => undefined)
      .then((blocks) => wanted && setResult({ request, blocks }));
    return () => {
      wanted = false;
    };
  }, [readArticle, topic, language, request]);

  const loading = result?.request !== request;
  return {
    loading,
    blocks: loading ? undefined : result?.blocks,
    retry: () => setAttempt(attempt + 1),
  };
}
