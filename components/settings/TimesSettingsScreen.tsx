import { View } from 'react-native';

import { TimesStrip } from '@/components/times/TimesStrip';
import { hijriDateText } from '@/components/times/wording';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { useRecord } from '@/hooks/useRecord';
import { signedText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { hijriOf } from '@/src/core/domain/calendar/hijri';
import { methodOf, RANGES } from '@/src/core/domain/times/calculation';

import { AdjustmentSettings } from './AdjustmentSettings';
import { HighLatitudeSettings } from './HighLatitudeSettings';
import { MethodAndAsr } from './MethodAndAsr';
import { OtherRowsSettings } from './OtherRowsSettings';

const ELEVATIONS = { min: 0, max: 5000, step: 25 };

export function TimesSettingsScreen() {
  const t = useT();
  const language = useLanguage();
  const times = usePrayerTimes();
  const [calculation, setCalculation] = useRecord(calculationRecord);
  const [place, setPlace] = useRecord(placeRecord);

  return (
    <Screen title={t('settings.times')} subtitle={place?.name} scroll={false}>
      {times && (
        <View className="border-b border-line bg-card px-2 py-2">
          <TimesStrip day={times.dayAt(times.today)} zone={times.zone} />
        </View>
      )}
      <Scroller>
        <MethodAndAsr calculation={calculation} onChange={setCalculation} />

        <AdjustmentSettings today={times?.today} site={times?.site} />

        <HighLatitudeSettings />

        {place && methodOf(calculation).horizonDrop && (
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
        )}

        <Section icon="calendar" title={t('settings.hijri.title')} note={t('settings.hijri.note')}>
          <Card rows>
            <Stepper
              title={t('settings.hijri.shift')}
              detail={
                times ? hijriDateText(hijriOf(times.today, calculation.hijriOffset), t) : undefined
              }
              value={calculation.hijriOffset}
              text={signedText(calculation.hijriOffset, language)}
              {...RANGES.hijriOffset}
              onChange={(hijriOffset) => setCalculation({ ...calculation, hijriOffset })}
            />
          </Card>
        </Section>

        <OtherRowsSettings />
      </Scroller>
    </Screen>
  );
}
