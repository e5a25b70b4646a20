import { View } from 'react-native';

import { AdjustmentStepper } from '@/components/times/AdjustmentStepper';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useLargeText } from '@/hooks/useLargeText';
import { capitalised, dateText, durationText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { PlaceTimes } from '@/providers/TimesProvider';
import { derivation } from '@/src/core/application/times/derivation';
import { windowEnd } from '@/src/core/application/times/otherTimes';
import type { CivilDate } from '@/src/core/domain/calendar/civilDate';
import type { TimeName } from '@/src/core/domain/times/names';

import { originText, reasonTexts, shiftText } from './derivationText';
import { SunPathFigure } from './SunPathFigure';

interface Props {
  name: TimeName;
  date: CivilDate;
  times: PlaceTimes;
}

function SumLine({ label, figure, total }: { label: string; figure: string; total?: boolean }) {
  const tone = total ? 'accent' : 'ink';
  const large = useLargeText();
  return (
    <View
      accessible
      className={`flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-2.5 ${total ? 'bg-wash' : ''}`}
    >
      <Txt
        variant={total ? 'strong' : 'small'}
        tone={tone}
        className={large ? 'max-w-full grow' : 'min-w-32 flex-1'}
      >
        {label}
      </Txt>
      <Txt
        testID="why-figure"
        variant={total ? 'strong' : 'label'}
        tone={tone}
        figures
        className="max-w-full"
      >
        {figure}
      </Txt>
    </View>
  );
}

function WindowNote({ name, date, times: { site, settings, zone } }: Props) {
  const t = useT();
  const clockText = useClockFormat();
  if (name === 'sunrise') return <Txt>{t('today.why.notAPrayer')}</Txt>;
  const { at, by, bestBefore } = windowEnd(name, date, site, settings);
  return (
    <Txt>
      {t(`today.why.ends.${by}`, { time: clockText(at, zone) })}
      {bestBefore ? ` ${t('today.why.bestBefore', { time: clockText(bestBefore, zone) })}` : ''}
    </Txt>
  );
}

export function WhySheet({ open, onClose, ...props }: Props & { open: boolean; onClose(): void }) {
  const { name, date, times } = props;
  const t = useT();
  const language = useLanguage();
  const clockText = useClockFormat();
  const day = times.dayAt(date);
  const time = day[name];
  const { origin, start, shifts } = derivation(name, time);
  // A clock change between the event and the time would otherwise leave the sum an hour out.
  const clockShift = (times.zone.offsetAt(time.at) - times.zone.offsetAt(start)) * 60;
  const signed = (seconds: number) =>
    (seconds < 0 ? '−' : '+') + durationText(Math.abs(seconds), t);

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('today.why.title', { name: t(`common.times.${name}`) })}
    >
      <Txt variant="small" tone="muted">
        {`${capitalised(dateText(date, language, 'long'))} · ${t(`common.methods.${times.settings.method}`)}`}
      </Txt>
      <SunPathFigure day={day} site={times.site} marked={name} />
      {reasonTexts(name, day, t, language).map((reason) => (
        <Banner key={reason} message={reason} />
      ))}
      <Card rows>
        <SumLine
          label={originText(origin, time.basis, t, language)}
          figure={clockText(start, times.zone, { seconds: true })}
        />
        {shifts.map((shift) => (
          <SumLine
            key={shift.cause}
            label={shiftText(shift, time, t, language)}
            figure={signed(shift.seconds)}
          />
        ))}
        {clockShift !== 0 && (
          <SumLine label={t('today.why.clockChange')} figure={signed(clockShift)} />
        )}
        <SumLine total label={t(`common.times.${name}`)} figure={clockText(time.at, times.zone)} />
      </Card>
      <WindowNote {...props} />
      <Card rows>
        <AdjustmentStepper
          today={times.today}
          site={times.site}
          name={name}
          title={t('today.why.adjustment')}
        />
      </Card>
    </Sheet>
  );
}
