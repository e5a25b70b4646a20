import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/goBack';
import { useT } from '@/providers/LanguageProvider';

/** What a link to something that does not exist shows. */
export function DeadEnd({ message }: { message?: string }) {
  const t = useT();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="help-circle"
        title={t('common.notFound.title')}
        message={message ?? t('common.notFound.message')}
      >
        <Button label={t('common.goBack')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
