import { Screen } from '@/components/ui/Screen';
import { useT } from '@/providers/LanguageProvider';

import { QiblaCompass } from './QiblaCompass';

export function QiblaScreen() {
  const t = useT();
  return (
    <Screen title={t('qibla.title')}>
      <QiblaCompass />
    </Screen>
  );
}
