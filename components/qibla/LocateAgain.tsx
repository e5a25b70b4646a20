import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { useLocator } from '@/hooks/useLocator';
import { useT } from '@/providers/LanguageProvider';

export function LocateAgain() {
  const t = useT();
  const { locate, locating } = useLocator();

  async function findMe() {
    const reason = await locate();
    if (reason !== 'found') router.push({ pathname: '/place', params: { reason } });
  }

  return (
    <Button
      kind="quiet"
      icon="crosshair"
      label={t('places.locate')}
      busy={locating}
      onPress={findMe}
    />
  );
}
