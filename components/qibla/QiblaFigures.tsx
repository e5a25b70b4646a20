import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Place } from '@/src/core/domain/places/place';
import { placeLabel } from '@/src/core/domain/places/placeLabel';
import { wholeDegrees } from '@/src/core/domain/qibla/heading';
import type { Qibla } from '@/src/core/domain/qibla/qibla';

function Figure({ value, label, testID }: { value: string; label: string; testID: string }) {
  return (
    <View accessible className="max-w-full grow items-center">
      <Txt variant="title" figures testID={testID} className="text-center">
        {value}
      </Txt>
      <Txt variant="small" tone="muted" className="text-center">
        {label}
      </Txt>
    </View>
  );
}

export function QiblaFigures({ qibla, place }: { qibla: Qibla; place: Place }) {
  const t = useT();
  const language = useLanguage();
  const km = new Intl.NumberFormat(language, { maximumFractionDigits: qibla.km < 10 ? 1 : 0 });
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        {qibla.range !== 'at' && (
          <Figure
            testID="qibla-bearing"
            value={`${wholeDegrees(qibla.bearing)}°`}
            label={t('qibla.bearing')}
          />
        )}
        <Figure
          testID="qibla-distance"
          value={t('qibla.km', { value: km.format(qibla.km) })}
          label={t('qibla.distance')}
        />
      </View>
      <Txt variant="small" tone="muted" className="border-t border-line pt-3 text-center">
        {placeLabel(place, language)}
      </Txt>
    </Card>
  );
}
