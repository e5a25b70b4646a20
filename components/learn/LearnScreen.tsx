import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useT } from '@/providers/LanguageProvider';
import { TOPICS, type Topic } from '@/src/core/domain/learn/article';

const TOPIC_ICONS: Record<Topic, IconName> = {
  shafa_witr: 'moon',
  sahw: 'rotate-ccw',
  travel: 'map',
  illness: 'heart',
  madhab: 'users',
};

interface CardProps {
  icon: IconName;
  title: string;
  detail: string;
  href: Href;
}

function TopicCard({ href, ...row }: CardProps) {
  return (
    <Card rows>
      <Row {...row} className="min-h-20" onPress={() => router.navigate(href)} />
    </Card>
  );
}

export function LearnScreen() {
  const t = useT();
  return (
    <Screen kind="tab" title={t('common.tabs.learn')}>
      <TopicCard
        icon="play-circle"
        title={t('prayer.library.title')}
        detail={t('learn.practice')}
        href="/practice"
      />
      <Section title={t('learn.guidance')}>
        <View className="gap-2.5">
          {TOPICS.map((topic) => (
            <TopicCard
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(`learn.topics.${topic}.title`)}
              detail={t(`learn.topics.${topic}.summary`)}
              href={`/article/${topic}`}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}
