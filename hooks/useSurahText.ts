import { useEffect, useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import type { SurahText } from '@/src/core/application/quran/quranText';

import { useQuranTranslation } from './useQuranTranslation';

export function useSurahText(surah: number) {
  const { quranText } = useServices();
  const { id } = useQuranTranslation();
  const [text, setText] = useState<SurahText>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    let wanted = true;
    quranText.read(surah, id).then(
      (read) => wanted && setText(read),
      () => wanted && setFailed(true),
    );
    return () => {
      wanted = false;
    };
  }, [quranText, surah, id, failed]);

  return { text, failed, retry: () => setFailed(false) };
}
