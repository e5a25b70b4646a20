import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { durationText } from '@/lib/formats';
import { useT } from '@/providers/LanguageProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import { ruleJumps } from '@/src/core/application/times/effects';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';

/** Explains a time that leaps from the day before because an estimate starts or stops. */
export function JumpNotes({
  date,
  times: { site, settings },
}: {
  date: CivilDate;
  times: PlaceTimes;
}) {
  const t = useT();
  const jumps = useMemo(() => ruleJumps(date, site, settings), [date, site, settings]);
  if (!jumps.length) return null;

  const sentences = jumps.map(({ name, change, minutes }) =>
    t(`today.jump.${change}`, {
      name: t(`common.times.${name}`),
      shift: t(minutes > 0 ? 'today.jump.later' : 'today.jump.earlier', {
        duration: durationText(Math.abs(minutes) * 60, t),
      }),
    }),
  );
  return <Banner message={sentences.join('\n')} />;
}
