import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';

/** Says why there are no times: no place yet, or a phone whose date is far off. */
export function NoTimes() {
  const t = useT();
  const [place] = useRecord(placeRecord);
  return (
    <Card>
      {place ? (
        <EmptyState
          icon="calendar"
          title={t('today.wrongDate.title')}
          message={t('today.wrongDate.message')}
        />
      ) : (
        <EmptyState
          icon="map-pin"
          title={t('today.noPlace.title')}
          message={t('today.noPlace.message')}
        >
          <Button label={t('common.setLocation')} onPress={() => router.push('/place')} />
        </EmptyState>
      )}
    </Card>
  );
}
