import { useNavigation, useRoute, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/goBack';
import { useT } from '@/providers/LanguageProvider';

/** The routes with nothing behind them, and how each is laid out. */
const FIRST_SCREENS: Record<string, 'tab' | 'first'> = { index: 'tab', onboarding: 'first' };

export function ScreenFailure({ retry }: ErrorBoundaryProps) {
  const t = useT();
  const navigation = useNavigation();
  const first = FIRST_SCREENS[useRoute().name];

  // A tab stays mounted, and would show its old failure at every visit.
  useEffect(() => {
    let left = false;
    const stops = [
      navigation.addListener('blur', () => (left = true)),
      navigation.addListener('focus', () => left && retry()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, retry]);

  return (
    <Screen kind={first} title={t('common.appName')}>
      <EmptyState
        icon="alert-triangle"
        title={t('common.failure.title')}
        message={t('common.failure.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        {!first && <Button kind="plain" label={t('common.goBack')} onPress={goBack} />}
      </EmptyState>
    </Screen>
  );
}
