import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { MethodAndAsr } from '@/components/settings/MethodAndAsr';
import { useLanguageChoice } from '@/components/settings/useLanguageChoice';
import { TimesStrip } from '@/components/times/TimesStrip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useRecord } from '@/hooks/useRecord';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useStore } from '@/providers/StoreProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { preferencesRecord } from '@/src/core/application/preferences';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { dayOf } from '@/src/core/application/times/timetable';
import { offersRecord } from '@/src/core/application/times/todayRecords';
import { placeLabel } from '@/src/core/domain/places/placeLabel';
import type { Calculation } from '@/src/core/domain/times/calculation';
import { suggestFor } from '@/src/core/domain/times/methods';

import { PlaceStep } from './PlaceStep';

const STEPS = ['language', 'place', 'method', 'disclaimer'] as const;

/** The country's method until the user chooses; settings stored earlier are never replaced by it. */
function useDraftCalculation(country: string) {
  const [stored] = useRecord(calculationRecord);
  const [draft, setDraft] = useState<{ country: string; calculation: Calculation }>();
  const suggested =
    stored === calculationRecord.initial ? { ...stored, ...suggestFor(country) } : stored;
  return [
    draft?.country === country ? draft.calculation : suggested,
    (calculation: Calculation) => setDraft({ country, calculation }),
  ] as const;
}

export function Onboarding() {
  const t = useT();
  const language = useLanguage();
  const store = useStore();
  const { clock } = useServices();
  const times = usePrayerTimes();
  const languageChoice = useLanguageChoice();
  const [place] = useRecord(placeRecord);
  const country = place?.country ?? '';
  const [calculation, setCalculation] = useDraftCalculation(country);
  const [index, setIndex] = useState(0);
  const step = STEPS[index]!;

  // A newly found place answers the second step.
  const [seenPlace, setSeenPlace] = useState(place);
  if (place !== seenPlace) {
    setSeenPlace(place);
    if (step === 'place') setIndex(index + 1);
  }

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || index === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIndex(index - 1);
        return true;
      });
      return () => subscription.remove();
    }, [index]),
  );

  function finish() {
    store.update(calculationRecord, calculation);
    store.update(offersRecord, (offers) => ({ ...offers, methodCountry: country }));
    store.update(preferencesRecord, (preferences) => ({
      ...preferences,
      language,
      disclaimerAcceptedAt: clock.now(),
    }));
  }

  const skipping = step === 'place' && !place;
  const footer =
    step === 'disclaimer' ? (
      <Button label={t('settings.onboarding.acknowledge')} onPress={finish} />
    ) : (
      <Button
        kind={skipping ? 'plain' : 'filled'}
        label={t(skipping ? 'settings.onboarding.later' : 'common.continue')}
        onPress={() => setIndex(index + 1)}
      />
    );

  return (
    <Screen
      key={step}
      kind={index ? 'page' : 'first'}
      title={t(`settings.onboarding.titles.${step}`)}
      subtitle={index ? undefined : t('common.appName')}
      onBack={() => setIndex(index - 1)}
      footer={footer}
    >
      <ProgressBar
        share={(index + 1) / STEPS.length}
        label={t('settings.onboarding.progress', { step: index + 1, steps: STEPS.length })}
      />
      {step === 'language' && (
        <>
          <Txt tone="muted">{t('settings.onboarding.welcome')}</Txt>
          <Choice {...languageChoice} />
        </>
      )}
      {step === 'place' && <PlaceStep place={place} />}
      {step === 'method' && (
        <>
          {times && (
            <Card className="px-2">
              <Txt variant="label" className="text-center">
                {`${t('common.tabs.today')} · ${placeLabel(times.place, language)}`}
              </Txt>
              <TimesStrip day={dayOf(times.today, times.site, calculation)} zone={times.zone} />
            </Card>
          )}
          {times && <Txt>{t('settings.onboarding.preselected')}</Txt>}
          <MethodAndAsr calculation={calculation} onChange={setCalculation} />
        </>
      )}
      {step === 'disclaimer' && (
        <EmptyState
          icon="book-open"
          title={t('common.disclaimer.title')}
          message={t('common.disclaimer.text')}
        />
      )}
    </Screen>
  );
}
