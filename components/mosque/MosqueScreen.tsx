import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/providers/LanguageProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { matchMosque, type MatchResult } from '@/src/core/domain/mosque/matchMosque';
import { suggestFor } from '@/src/core/domain/times/methods';

import { MatchReview } from './MatchReview';
import { NoMatch } from './NoMatch';
import { TimetableForm } from './TimetableForm';

export function MosqueScreen() {
  const t = useT();
  const times = usePrayerTimes();
  const [result, setResult] = useState<MatchResult>();

  if (!times) {
    return (
      <Screen title={t('mosque.title')}>
        <EmptyState icon="map-pin" title={t('mosque.noPlace')}>
          <Button label={t('common.setLocation')} onPress={() => router.push('/place')} />
        </EmptyState>
      </Screen>
    );
  }

  const { place, site, settings, today, zone } = times;
  const edit = () => setResult(undefined);
  if (!result) {
    return (
      <TimetableForm
        placeName={place.name}
        today={today}
        onMatch={(days) =>
          setResult(matchMosque(days, site, settings, suggestFor(place.country).method))
        }
      />
    );
  }
  return result.outcome === 'matched' ? (
    <MatchReview match={result} zone={zone} onEdit={edit} />
  ) : (
    <NoMatch result={result} onEdit={edit} />
  );
}
