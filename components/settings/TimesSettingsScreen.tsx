import { View } from 'react-native';

import { TimesStrip } from '@/components/times/TimesStrip';
import { Screen } from '@/components/ui/Screen';
import { Scroller } from '@/components/ui/Scroller';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { methodOf } from '@/src/core/domain/times/calculation';

import { AdjustmentSettings } from './AdjustmentSettings';
import { ElevationSettings } from './ElevationSettings';
import { HighLatitudeSettings } from './HighLatitudeSettings';
import { HijriSettings } from './HijriSettings';
import { MethodAndAsr } from './MethodAndAsr';
import { OtherRowsSettings } from './OtherRowsSettings';

function TodayStrip() {
  const times = usePrayerTimes();
  return (
    times && (
      <View className="border-b border-line bg-card px-2 py-2">
        <TimesStrip day={times.dayAt(times.today)} zone={times.zone} />
      </View>
    )
  );
}

/** Each section after the first is given only what it shows, so a change redraws few of them. */
function Sections() {
  const times = usePrayerTimes();
  const [calculation, setCalculation] = useRecord(calculationRecord);
  return (
    <>
      <MethodAndAsr calculation={calculation} onChange={setCalculation} />
      <AdjustmentSettings today={times?.today} site={times?.site} />
      <HighLatitudeSettings calculation={calculation} times={times} />
      {methodOf(calculation).horizonDrop && <ElevationSettings />}
      <HijriSettings offset={calculation.hijriOffset} today={times?.today} />
      <OtherRowsSettings />
    </>
  );
}

export function TimesSettingsScreen() {
  const t = useT();
  const [place] = useRecord(placeRecord);
  return (
    <Screen title={t('settings.times')} subtitle={place?.name} scroll={false}>
      <TodayStrip />
      <Scroller>
        <Sections />
      </Scroller>
    </Screen>
  );
}
