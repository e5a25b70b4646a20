import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useLargeText } from '@/hooks/useLargeText';
import { useTextScale } from '@/hooks/useTextScale';
import { signedText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Zone } from '@/src/core/domain/calendar/zones';
import { type Comparison, ROUNDING_ERROR } from '@/src/core/domain/mosque/matchMosque';

const COLUMNS = ['before', 'after', 'mosque'] as const;

interface LineProps {
  name: string;
  cellRole: 'cell' | 'columnheader';
  cellOf(column: (typeof COLUMNS)[number]): ReactNode;
}

function Line({ name, cellRole, cellOf }: LineProps) {
  const large = useLargeText();
  const scale = useTextScale();
  return (
    <View role="row" className="flex-row flex-wrap items-center px-3 py-2">
      <Txt
        role={cellRole === 'cell' ? 'rowheader' : cellRole}
        variant={cellRole === 'cell' ? 'label' : 'caption'}
        tone={cellRole === 'cell' ? 'ink' : 'muted'}
        className={large ? 'w-full' : 'grow basis-20'}
      >
        {name}
      </Txt>
      <View
        className="max-w-full grow flex-row flex-wrap items-center gap-x-1"
        style={{ flexBasis: 176 * scale }}
      >
        {COLUMNS.map((column) => (
          <View
            key={column}
            role={cellRole}
            className={`items-end ${large && cellRole === 'columnheader' ? 'grow' : 'flex-1'}`}
          >
            {cellOf(column)}
          </View>
        ))}
      </View>
    </View>
  );
}

interface Props {
  label: string;
  times: Comparison[];
  zone: Zone;
}

/** One date's times before and after a match, beside the mosque's, with any gap that remains. */
export function ComparisonTable({ label, times, zone }: Props) {
  const t = useT();
  const language = useLanguage();
  const clock = useClockFormat();

  const cellOf = (time: Comparison, column: (typeof COLUMNS)[number]) => {
    const at = time[column];
    const isAfter = column === 'after';
    return (
      <>
        <Txt
          figures
          variant={isAfter ? 'label' : 'small'}
          tone={isAfter ? 'accent' : column === 'before' ? 'muted' : 'ink'}
        >
          {at === undefined ? '–' : clock(at, zone, { bare: true })}
        </Txt>
        {isAfter && time.error ? (
          <Txt variant="caption" tone={Math.abs(time.error) > ROUNDING_ERROR ? 'danger' : 'muted'}>
            {t('common.minutes', { value: signedText(time.error, language) })}
          </Txt>
        ) : null}
      </>
    );
  };

  return (
    <Card rows role="table" aria-label={label}>
      <Line
        name={t('mosque.columns.time')}
        cellRole="columnheader"
        cellOf={(column) => (
          <Txt variant="caption" tone="muted" className="max-w-full">
            {t(`mosque.columns.${column}`)}
          </Txt>
        )}
      />
      {times.map((time) => (
        <Line
          key={time.name}
          name={t(`common.times.${time.name}`)}
          cellRole="cell"
          cellOf={(column) => cellOf(time, column)}
        />
      ))}
    </Card>
  );
}
