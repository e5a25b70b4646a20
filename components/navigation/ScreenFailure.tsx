import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/goBack';
import { useT } from '@/providers/LanguageProvider';

export function ScreenFailure({ retry }: ErrorBoundaryProps) {
  const t = useT();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="alert-triangle"
        title={t('common.failure.title')}
        message={t('common.failure.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        <Button kind="plain" label={t('common.goBack')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
