import { useEffect, useMemo } from 'react';

import { isAdjusted } from '@/components/times/wording';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useCalculationChange } from '@/hooks/useCalculationChange';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import { offersShortNightLimit } from '@/src/core/application/times/effects';
import { offersRecord } from '@/src/core/application/times/todayRecords';
import { DEFAULT_CALCULATION } from '@/src/core/domain/times/calculation';
import { suggestFor } from '@/src/core/domain/times/methods';

/** After a move to a country with another method. Asr stays: it follows a school, not a place. */
export function MethodOffer({ times: { place, settings } }: { times: PlaceTimes }) {
  const t = useT();
  const change = useCalculationChange();
  const [offers, setOffers] = useRecord(offersRecord);
  const { method } = suggestFor(place.country);
  const moved = place.country !== '' && place.country !== offers.methodCountry;
  const offered = moved && offers.methodCountry !== null && method !== settings.method;
  const settle = () => setOffers({ ...offers, methodCountry: place.country });

  useEffect(() => {
    if (moved && !offered) settle();
  });
  if (!offered) return null;

  const names = {
    suggested: t(`common.methods.${method}`),
    current: t(`common.methods.${settings.method}`),
  };
  const message = [
    t('today.methodOffer.message', names),
    ...(isAdjusted(settings) ? [t('today.methodOffer.resets')] : []),
  ];
  return (
    <Banner icon="map-pin" message={message.join(' ')}>
      <Button kind="quiet" label={t('today.methodOffer.keep')} onPress={settle} />
      <Button
        label={t('today.methodOffer.accept')}
        onPress={() => change({ method, adjustments: DEFAULT_CALCULATION.adjustments })}
      />
    </Banner>
  );
}

export function ShortNightOffer({
  times: { place, today, site, settings },
}: {
  times: PlaceTimes;
}) {
  const t = useT();
  const change = useCalculationChange();
  const [offers, setOffers] = useRecord(offersRecord);
  const isShort = useMemo(
    () => offersShortNightLimit(today, site, settings),
    [today, site, settings],
  );
  if (!isShort || offers.shortNightsPlace === place.id) return null;

  return (
    <Banner
      icon="moon"
      message={t('today.shortNights.message', {
        rule: t(`common.highLatRules.${settings.highLatRule}`),
      })}
    >
      <Button
        kind="quiet"
        label={t('today.shortNights.keep')}
        onPress={() => setOffers({ ...offers, shortNightsPlace: place.id })}
      />
      <Button
        label={t('settings.highLatitudes.limit')}
        onPress={() => change({ limitShortNights: true })}
      />
    </Banner>
  );
}
