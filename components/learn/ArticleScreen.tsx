import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { ActivityIndicator } from 'react-native';

import { DeadEnd } from '@/components/navigation/DeadEnd';
import { Button } from '@/components/ui/Button';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useLoaded } from '@/hooks/useLoaded';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import { useServices } from '@/providers/ServicesProvider';
import { isTopic, type Topic } from '@/src/core/domain/learn/article';

import { ArticleBlock } from './ArticleBlock';

function ArticleBody({ topic }: { topic: Topic }) {
  const t = useT();
  const { accent } = usePalette();
  const language = useLanguage();
  const { readArticle } = useServices();
  const read = useCallback(() => readArticle(topic, language), [readArticle, topic, language]);
  const { value: blocks, failed, retry } = useLoaded(read);

  if (failed) {
    return (
      <EmptyState icon="alert-circle" title={t('learn.unreadable')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    );
  }
  if (!blocks) {
    return <ActivityIndicator aria-label={t('learn.loading')} color={accent} style={{ flex: 1 }} />;
  }
  return (
    <>
      {blocks.map((block, index) => (
        <ArticleBlock key={index} block={block} />
      ))}
      <Txt variant="small" tone="muted" className="border-t border-line pt-4">
        {t('learn.sources')}
      </Txt>
      <Disclaimer />
    </>
  );
}

export function ArticleScreen() {
  const t = useT();
  const { topic } = useLocalSearchParams();
  if (!isTopic(topic)) return <DeadEnd message={t('learn.unknownTopic')} />;
  return (
    <Screen title={t(`learn.topics.${topic}.title`)}>
      <ArticleBody key={topic} topic={topic} />
    </Screen>
  );
}
