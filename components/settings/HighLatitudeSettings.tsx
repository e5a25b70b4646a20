import { memo } from 'react';

import { Card } from '@/components/ui/Card';
import { Picker } from '@/components/ui/Picker';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useCalculationChange } from '@/hooks/useCalculationChange';
import { useT } from '@/providers/LanguageProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import { rulesInEffect } from '@/src/core/application/times/effects';
import { HIGH_LAT_RULES, POLAR_RULES, type Calculation } from '@/src/core/domain/times/calculation';

type Rule = keyof ReturnType<typeof rulesInEffect>;

interface RulesProps extends Pick<Calculation, Rule> {
  /** The names of the rules that change nothing today, as one string so that it compares. */
  idle: string;
}

const Rules = memo(function Rules({ idle, ...calculation }: RulesProps) {
  const t = useT();
  const change = useCalculationChange();
  const remark = (rule: Rule) =>
    idle.includes(rule) ? t('settings.highLatitudes.noEffect') : undefined;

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
          onChange={(highLatRule) => change({ highLatRule })}
        />
        <Toggle
          title={t('settings.highLatitudes.limit')}
          detail={[t('settings.highLatitudes.limitNote'), remark('limitShortNights')]
            .filter(Boolean)
            .join('\n')}
          value={calculation.limitShortNights}
          onChange={(limitShortNights) => change({ limitShortNights })}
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
          onChange={(polarRule) => change({ polarRule })}
        />
      </Card>
    </Section>
  );
});

export function HighLatitudeSettings({
  calculation,
  times,
}: {
  calculation: Calculation;
  times: PlaceTimes | null;
}) {
  const { highLatRule, limitShortNights, polarRule } = calculation;
  const inEffect = times ? rulesInEffect(times.today, times.site, calculation) : {};
  const idle = Object.entries(inEffect).flatMap(([rule, matters]) => (matters ? [] : rule));
  return <Rules {...{ highLatRule, limitShortNights, polarRule }} idle={idle.join()} />;
}
