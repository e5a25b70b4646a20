import { router } from 'expo-router';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Txt } from '@/components/ui/Txt';
import { useCompass } from '@/hooks/useCompass';
import { useHeadingAccess } from '@/hooks/useHeadingAccess';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import type { Place } from '@/src/core/domain/places/place';
import { wholeDegrees } from '@/src/core/domain/qibla/heading';
import { qiblaFrom, type Qibla } from '@/src/core/domain/qibla/qibla';

import { AimCue } from './AimCue';
import { CompassDial } from './CompassDial';
import { CompassTrouble } from './CompassTrouble';
import { LocateAgain } from './LocateAgain';
import { QiblaFigures } from './QiblaFigures';

function Compass({ place, qibla }: { place: Place; qibla: Qibla }) {
  const t = useT();
  const { access, ask } = useHeadingAccess(place.updatedAt);
  const { state, turned } = useCompass(qibla.bearing, access === 'granted');
  const aim = state.sensor === 'live' ? state.aim : undefined;
  const waiting = state.sensor === 'waiting' && (access === 'granted' || !access);
  const degrees = wholeDegrees(qibla.bearing);
  return (
    <>
      <AimCue cue={aim ?? (waiting ? 'waiting' : 'northUp')} />
      <CompassDial
        bearing={qibla.bearing}
        turned={turned}
        aim={aim}
        label={t('qibla.dial', { degrees })}
      />
      <CompassTrouble state={state} access={access} onAsk={ask} degrees={degrees} />
      <QiblaFigures qibla={qibla} place={place} />
      {qibla.range === 'near' && (
        <Banner icon="map-pin" message={t('qibla.near')}>
          <LocateAgain />
        </Banner>
      )}
      {state.sensor === 'live' && state.north === 'magnetic' && (
        <Banner title={t('qibla.magnetic')} message={t('qibla.magneticHelp')} />
      )}
      {aim && (
        <Txt variant="small" tone="muted" className="text-center">
          {t('qibla.holdFlat')}
        </Txt>
      )}
    </>
  );
}

/** The Qibla from the saved place, in all its states. */
export function QiblaCompass() {
  const t = useT();
  const [place] = useRecord(placeRecord);
  if (!place) {
    return (
      <EmptyState icon="map-pin" title={t('qibla.noPlace')} message={t('qibla.noPlaceHelp')}>
        <Button label={t('qibla.setPlace')} onPress={() => router.push('/place')} />
      </EmptyState>
    );
  }

  const qibla = qiblaFrom(place);
  return (
    <View className="w-full gap-4">
      {qibla.range === 'at' ? (
        <>
          <EmptyState icon="box" title={t('qibla.atKaaba')} message={t('qibla.atKaabaHelp')}>
            <LocateAgain />
          </EmptyState>
          <QiblaFigures qibla={qibla} place={place} />
        </>
      ) : (
        <Compass place={place} qibla={qibla} />
      )}
    </View>
  );
}
