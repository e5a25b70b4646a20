import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';

const ELEVATIONS = { min: 0, max: 5000, step: 25 };

export const ElevationSettings = memo(function ElevationSettings() {
  const t = useT();
  const [place, setPlace] = useRecord(placeRecord);
  if (!place) return null;
  return (
    <Section
      icon="triangle"
      title={t('settings.elevation.title')}
      note={t('settings.elevation.note')}
    >
      <Card rows>
        <Stepper
          title={t('settings.elevation.title')}
          value={place.elevation}
          text={t('settings.elevation.metres', { value: Math.round(place.elevation) })}
          {...ELEVATIONS}
          onChange={(elevation) => setPlace({ ...place, elevation })}
        />
      </Card>
    </Section>
  );
});
