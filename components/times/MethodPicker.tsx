import { useDeferredValue, useState } from 'react';

import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { usePrayerTimes, type PlaceTimes } from '@/providers/TimesProvider';
import { methodOf, type Calculation } from '@/src/core/domain/times/calculation';
import { computeDay } from '@/src/core/domain/times/computeDay';
import { METHOD_IDS, METHODS, suggestFor, type MethodId } from '@/src/core/domain/times/methods';

import { anglesText } from './wording';

// The times in which methods differ most.
const PREVIEWED = ['fajr', 'maghrib', 'isha'] as const;

interface Props {
  calculation: Calculation;
  onChange(method: MethodId): void;
}

function MethodChoices({ calculation, onChange, times }: Props & { times: PlaceTimes | null }) {
  const t = useT();
  const language = useLanguage();
  const clockText = useClockFormat();
  const suggested = times && suggestFor(times.place.country).method;

  function preview(method: MethodId) {
    if (!times) return [];
    const day = computeDay(times.today, times.site, { ...calculation, method });
    return PREVIEWED.map(
      (name) => `${t(`common.times.${name}`)}\u00a0${clockText(day[name].at, times.zone)}`,
    ).join(' · ');
  }

  const option = (method: MethodId) => ({
    value: method,
    label: t(`common.methods.${method}`),
    detail: [anglesText(methodOf({ ...calculation, method }), t, language), preview(method)]
      .flat()
      .join('\n'),
    group: t(
      `settings.method.groups.${method === suggested ? 'suggested' : METHODS[method].group}`,
    ),
  });
  const order = suggested
    ? [suggested, ...METHOD_IDS.filter((id) => id !== suggested)]
    : METHOD_IDS;

  return (
    <Choice
      label={t('settings.method.title')}
      options={order.map(option)}
      value={calculation.method}
      onChange={onChange}
    />
  );
}

/** The chosen method, and a sheet with every method's angles and what it gives today. */
export function MethodPicker({ calculation, onChange }: Props) {
  const t = useT();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const method = methodOf(calculation);
  const detail = [
    anglesText(method, t, language),
    ...(method.group === 'unchecked' ? [t('settings.method.groups.unchecked')] : []),
  ];
  // The new times are drawn first, and the closing list of previews after them.
  const choices = useDeferredValue(
    <MethodChoices
      times={usePrayerTimes()}
      calculation={calculation}
      onChange={(chosen) => {
        onChange(chosen);
        setOpen(false);
      }}
    />,
  );
  return (
    <>
      <Row
        testID="method"
        title={t(`common.methods.${calculation.method}`)}
        detail={detail.join('\n')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('settings.method.title')} onClose={() => setOpen(false)}>
        {choices}
      </Sheet>
    </>
  );
}
