import { View } from 'react-native';

import { degreesText } from '@/components/times/wording';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Stepper } from '@/components/ui/Stepper';
import { Toggle } from '@/components/ui/Toggle';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { RANGES, type Calculation } from '@/src/core/domain/times/calculation';

type Custom = Calculation['custom'];

const ISHA_KINDS = { ishaAngle: 17, ishaMinutes: 90 };
const USUAL_MAGHRIB_ANGLE = 4;

export function CustomAngles({
  custom,
  onChange,
}: {
  custom: Custom;
  onChange(custom: Custom): void;
}) {
  const t = useT();
  const language = useLanguage();
  const ishaKind = custom.ishaMinutes === undefined ? 'ishaAngle' : 'ishaMinutes';

  const stepper = (figure: keyof Custom) => {
    const value = custom[figure];
    const inMinutes = figure === 'ishaMinutes';
    return (
      value !== undefined && (
        <Stepper
          title={t(`settings.custom.${figure}`)}
          value={value}
          text={inMinutes ? t('common.minutes', { value }) : degreesText(value, language)}
          step={inMinutes ? 1 : 0.1}
          {...RANGES[figure]}
          onChange={(next) => onChange({ ...custom, [figure]: next })}
        />
      )
    );
  };

  return (
    <Card rows>
      {stepper('fajrAngle')}
      <View className="p-3">
        <Segmented
          label={t('common.times.isha')}
          value={ishaKind}
          options={(['ishaAngle', 'ishaMinutes'] as const).map((value) => ({
            value,
            label: t(`settings.custom.by.${value}`),
          }))}
          onChange={(kind) =>
            kind !== ishaKind &&
            onChange({ ...custom, [ishaKind]: undefined, [kind]: ISHA_KINDS[kind] })
          }
        />
      </View>
      {stepper(ishaKind)}
      <Toggle
        title={t('settings.custom.maghribByAngle')}
        detail={t('settings.custom.maghribNote')}
        value={custom.maghribAngle !== undefined}
        onChange={(on) =>
          onChange({ ...custom, maghribAngle: on ? USUAL_MAGHRIB_ANGLE : undefined })
        }
      />
      {stepper('maghribAngle')}
    </Card>
  );
}
