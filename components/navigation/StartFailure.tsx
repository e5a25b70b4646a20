import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import wordings from '@/locales/startFailure.json';
import { Themed } from '@/providers/PaletteProvider';
import { firstSupportedLanguage } from '@/src/core/domain/language';
import { deviceServices } from '@/src/core/infrastructure/services';

/** Shown when a provider fails, so it goes by the device and needs no stored data or language file. */
export function StartFailure({ retry }: ErrorBoundaryProps) {
  const words = wordings[firstSupportedLanguage(deviceServices.region.read().languageCodes)];
  return (
    <Themed theme="system">
      <Scroller className="bg-page">
        <EmptyState icon="alert-triangle" title={words.title} message={words.message}>
          <Button label={words.retry} onPress={retry} />
        </EmptyState>
      </Scroller>
    </Themed>
  );
}
