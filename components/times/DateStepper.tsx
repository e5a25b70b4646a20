import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { capitalised, dateText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { addDays, isSupportedDate, type CivilDate } from '@/src/core/domain/calendar/civilDate';

import { MonthGrid } from './MonthGrid';

interface Props {
  date: CivilDate;
  onChange(date: CivilDate): void;
  /** A second line, such as the Hijri date. */
  detail?: string;
}

/** A date between two arrows. A tap on it opens a calendar. */
export function DateStepper({ date, onChange, detail }: Props) {
  const t = useT();
  const language = useLanguage();
  const [picking, setPicking] = useState(false);
  const [before, after] = [addDays(date, -1), addDays(date, 1)];
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-left"
        label={t('common.previousDay')}
        disabled={!isSupportedDate(before)}
        onPress={() => onChange(before)}
      />
      <Pressable
        role="button"
        accessibilityHint={t('common.chooseDate')}
        onPress={() => setPicking(true)}
        className="min-h-11 flex-1 justify-center active:opacity-60"
      >
        <Txt variant="label" className="text-center">
          {capitalised(dateText(date, language, 'full'))}
        </Txt>
        {detail ? (
          <Txt variant="small" tone="muted" className="text-center">
            {detail}
          </Txt>
        ) : null}
      </Pressable>
      <IconButton
        icon="chevron-right"
        label={t('common.nextDay')}
        disabled={!isSupportedDate(after)}
        onPress={() => onChange(after)}
      />
      <Sheet open={picking} title={t('common.chooseDate')} onClose={() => setPicking(false)}>
        <MonthGrid
          date={date}
          onPick={(picked) => {
            onChange(picked);
            setPicking(false);
          }}
        />
      </Sheet>
    </View>
  );
}
