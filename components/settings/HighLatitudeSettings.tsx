import { Card } from '@/components/ui/Card';
import { Picker } from '@/components/ui/Picker';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { rulesInEffect } from '@/src/core/application/times/effects';
import { HIGH_LAT_RULES, POLAR_RULES } from '@/src/core/domain/times/calculation';

export function HighLatitudeSettings() {
  const t = useT();
  const times = usePrayerTimes();
  const [calculation, setCalculation] = useRecord(calculationRecord);
  const inEffect = times && rulesInEffect(times.today, times.site, calculation);
  const remark = (rule: keyof NonNullable<typeof inEffect>) =>
    inEffect && !inEffect[rule] ? t('settings.highLatitudes.noEffect') : undefined;

  return (
    <Section
      icon="moon"
      title={t('settings.highLatitudes.title')}
      note={t('settings.highLatitudes.note')}
    >
      <Card rows>
        <Picker
          label={t('settings.highLatitudes.rule')}
          remark={remark('highLatRule')}
          value={calculation.highLatRule}
          options={HIGH_LAT_RULES.map((value) => ({
            value,
            label: t(`common.highLatRules.${value}`),
            detail: t(`settings.highLatitudes.rules.${value}`),
          }))}
          onChange={(highLatRule) => setCalculation({ ...calculation, highLatRule })}
        />
        <Toggle
          title={t('settings.highLatitudes.limit')}
          detail={[t('settings.highLatitudes.limitNote'), remark('limitShortNights')]
            .filter(Boolean)
            .join('\n')}
          value={calculation.limitShortNights}
          onChange={(limitShortNights) => setCalculation({ ...calculation, limitShortNights })}
        />
        <Picker
          label={t('settings.highLatitudes.polar')}
          note={t('settings.highLatitudes.polarNote')}
          remark={remark('polarRule')}
          value={calculation.polarRule}
          options={POLAR_RULES.map((value) => ({
            value,
            label: t(`settings.highLatitudes.polarRules.${value}`),
          }))}
          onChange={(polarRule) => setCalculation({ ...calculation, polarRule })}
        />
      </Card>
    </Section>
  );
}
