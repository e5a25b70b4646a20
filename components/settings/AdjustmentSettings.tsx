import { router } from 'expo-router';
import { memo } from 'react';

import { AdjustmentStepper, type AdjustedDay } from '@/components/times/AdjustmentStepper';
import { isAdjusted } from '@/components/times/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useCalculationChange } from '@/hooks/useCalculationChange';
import { useRecordPart } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { DEFAULT_CALCULATION } from '@/src/core/domain/times/calculation';
import { TIME_NAMES } from '@/src/core/domain/times/names';

function ClearButton() {
  const t = useT();
  const change = useCalculationChange();
  const adjusted = useRecordPart(calculationRecord, isAdjusted);
  return (
    <Button
      kind="plain"
      label={t('settings.adjustments.clear')}
      disabled={!adjusted}
      onPress={() => change({ adjustments: DEFAULT_CALCULATION.adjustments })}
    />
  );
}

export const AdjustmentSettings = memo(function AdjustmentSettings(day: AdjustedDay) {
  const t = useT();
  return (
    <Section
      icon="sliders"
      title={t('settings.adjustments.title')}
      note={t('settings.adjustments.note')}
    >
      <Card rows>
        <Row
          title={t('today.shortcuts.mosque')}
          detail={t('settings.adjustments.mosque')}
          onPress={() => router.push('/mosque')}
        />
        {TIME_NAMES.map((name) => (
          <AdjustmentStepper key={name} name={name} title={t(`common.times.${name}`)} {...day} />
        ))}
        <ClearButton />
      </Card>
    </Section>
  );
});
