import type { PropsWithChildren } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/lib/goBack';
import { useT } from '@/providers/LanguageProvider';

interface Props extends PropsWithChildren {
  title: string;
  heading: string;
  message: string;
}

export function RunEnd({ title, heading, message, children }: Props) {
  const t = useT();
  return (
    <Screen kind="modal" title={title}>
      <EmptyState icon="check" title={heading} message={message}>
        {/* Away from where Next was, so that one tap too many does not close the summary. */}
        <Button label={t('prayer.summary.done')} className="min-w-40" onPress={goBack} />
      </EmptyState>
      {children}
    </Screen>
  );
}
