import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { useLocator } from '@/hooks/useLocator';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Place } from '@/src/core/domain/places/place';
import { placeLabel } from '@/src/core/domain/places/placeLabel';

export function PlaceStep({ place }: { place: Place | null }) {
  const t = useT();
  const language = useLanguage();
  const { locate, locating } = useLocator();

  async function locateOrSearch() {
    const outcome = await locate();
    if (outcome !== 'found') router.navigate(`/place?reason=${outcome}`);
  }

  return (
    <>
      <Txt tone="muted">{t('today.noPlace.message')}</Txt>
      {place && (
        <Card rows>
          <Row icon="map-pin" title={placeLabel(place, language)} />
        </Card>
      )}
      <Button
        kind={place ? 'quiet' : 'filled'}
        icon="navigation"
        label={t('settings.onboarding.useMyLocation')}
        busy={locating}
        onPress={locateOrSearch}
      />
      <Button
        kind="quiet"
        icon="search"
        label={t('settings.onboarding.searchCity')}
        onPress={() => router.push('/place')}
      />
    </>
  );
}
