import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import type { Translate } from '@/locales/translator';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Spot } from '@/src/core/application/places/naming';
import type { SearchOutcome } from '@/src/core/application/places/searchPlaces';
import { areaLabel, placeLabel } from '@/src/core/domain/places/placeLabel';
import { pointText } from '@/src/core/domain/places/point';

interface Props {
  outcome: SearchOutcome;
  onChoose(spot: Spot): void;
  onRetry(): void;
}

/** What a search found, for a screen reader. A problem's banner speaks for itself. */
export function findingText(outcome: SearchOutcome | undefined, t: Translate) {
  if (outcome?.kind === 'cities') return outcome.spots.map(({ name }) => name).join(', ');
  if (outcome?.kind === 'point') return pointText(outcome.spot);
  return outcome?.kind === 'noMatch' ? t('places.noMatch') : '';
}

export function PlaceResults({ outcome, onChoose, onRetry }: Props) {
  const t = useT();
  const language = useLanguage();

  switch (outcome.kind) {
    case 'cities':
      return (
        <Card rows testID="place-results">
          {outcome.spots.map((spot) => (
            <Row
              key={spot.id}
              title={spot.name}
              detail={areaLabel(spot, language)}
              trailing={null}
              onPress={() => onChoose(spot)}
            />
          ))}
        </Card>
      );
    case 'point': {
      const { spot } = outcome;
      const title = pointText(spot);
      const near = t('places.near', { place: placeLabel(spot, language) });
      const where = spot.name === title ? areaLabel(spot, language) : near;
      const detail = [where, t('places.zone', { zone: spot.timezone })].filter(Boolean).join('\n');
      return (
        <Card rows testID="place-results">
          <Row icon="map-pin" title={title} detail={detail} onPress={() => onChoose(spot)} />
        </Card>
      );
    }
    case 'noMatch':
      return <Banner icon="search" title={t('places.noMatch')} message={t('places.noMatchHelp')} />;
    case 'unreachable':
      return (
        <Banner problem message={t('places.unreachable')}>
          <Button kind="quiet" label={t('places.retry')} onPress={onRetry} />
        </Banner>
      );
    default:
      return <Banner problem message={t(`places.${outcome.kind}`)} />;
  }
}
