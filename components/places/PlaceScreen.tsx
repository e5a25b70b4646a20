import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useLargeText } from '@/hooks/useLargeText';
import { useLocator } from '@/hooks/useLocator';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { useRecord } from '@/hooks/useRecord';
import { useChangeSpoken } from '@/hooks/useSpoken';
import { goBack } from '@/lib/goBack';
import { useT } from '@/providers/LanguageProvider';
import { usePalette } from '@/providers/PaletteProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Spot } from '@/src/core/application/places/naming';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { NO_FIX } from '@/src/core/application/places/sources';

import { findingText, PlaceResults } from './PlaceResults';

const MAX_QUERY_LENGTH = 100;

/** Goes back once, and not at all after the screen has closed: a fix can come late. */
function useClose() {
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  return () => {
    if (open.current) goBack();
    open.current = false;
  };
}

export function PlaceScreen() {
  const t = useT();
  const palette = usePalette();
  const { clock } = useServices();
  const { reason } = useLocalSearchParams();
  const [, savePlace] = useRecord(placeRecord);
  const [typed, setTyped] = useState('');
  const [noFix, setNoFix] = useState(NO_FIX.find((known) => known === reason));
  const { outcome, searching, retry } = usePlaceSearch(typed);
  const { locate, locating } = useLocator();
  const close = useClose();
  const large = useLargeText();
  useChangeSpoken(findingText(outcome, t));

  function choose(spot: Spot) {
    savePlace({ ...spot, source: 'search', updatedAt: clock.now() });
    close();
  }

  async function findMe() {
    setNoFix(undefined);
    const result = await locate();
    if (result === 'found') close();
    else setNoFix(result);
  }

  const hasResults = outcome?.kind === 'cities' || outcome?.kind === 'point';
  return (
    <Screen kind="modal" title={t('places.title')} onBack={close}>
      <View>
        <Field
          // A placeholder can't wrap.
          hideLabel={!large}
          autoFocus
          icon="search"
          label={t('places.field')}
          placeholder={large ? undefined : t('places.field')}
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          style={typed ? { paddingRight: 44 } : undefined}
        />
        {searching && (
          <View className="pointer-events-none absolute bottom-3.5 right-3">
            <ActivityIndicator aria-label={t('places.searching')} color={palette.accent} />
          </View>
        )}
      </View>
      {outcome && (
        <View aria-live="polite">
          <PlaceResults outcome={outcome} onChoose={choose} onRetry={retry} />
        </View>
      )}
      {!hasResults && (
        <>
          {noFix && <Banner problem message={t(`places.noFix.${noFix}`)} />}
          {!outcome && (
            <Txt variant="small" tone="muted">
              {t('places.help')}
            </Txt>
          )}
          <Button
            kind="quiet"
            icon="crosshair"
            label={t('places.locate')}
            busy={locating}
            onPress={findMe}
          />
          <Txt variant="caption" tone="muted" className="text-center">
            {t('places.private')}
          </Txt>
        </>
      )}
    </Screen>
  );
}
