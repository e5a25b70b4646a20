import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AlertText } from '@/components/ui/AlertText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { useToast } from '@/providers/ToastProvider';
import {
  blankDay,
  type DraftDay,
  isBlank,
  mosqueRecord,
  readDraft,
} from '@/src/core/application/mosque/mosqueRecord';
import { addDays, type CivilDate, isSupportedDate } from '@/src/core/domain/calendar/civilDate';
import { type MosqueDay, MOST_MOSQUE_DAYS } from '@/src/core/domain/mosque/matchMosque';

import { DayFields } from './DayFields';
import { useAppliedMatch } from './useAppliedMatch';

interface Props {
  placeName: string;
  today: CivilDate;
  onMatch(days: MosqueDay[]): void;
}

/** A date of another season tells the most, so that is where a new one starts. */
const SEASON_DAYS = 91;

export function TimetableForm({ placeName, today, onMatch }: Props) {
  const t = useT();
  const toast = useToast();
  const { undo } = useAppliedMatch();
  const [mosque, updateMosque] = useRecord(mosqueRecord);
  const [submitted, setSubmitted] = useState(false);

  const days = mosque.days.length ? mosque.days : [blankDay(today)];
  const read = readDraft(days);
  const setDays = (next: DraftDay[]) => updateMosque((now) => ({ ...now, days: next }));

  const submit = () => {
    Keyboard.dismiss();
    if (typeof read === 'string') setSubmitted(true);
    else onMatch(read);
  };
  const add = () => {
    const later = addDays(days[days.length - 1]!.date, SEASON_DAYS);
    setDays([...days, blankDay(isSupportedDate(later) ? later : today)]);
  };
  const remove = (day: DraftDay) => {
    setDays(days.filter((other) => other !== day));
    setSubmitted(false);
    if (isBlank(day)) return;
    const restore = () =>
      updateMosque((now) => ({ ...now, days: [...now.days, day].slice(-MOST_MOSQUE_DAYS) }));
    toast(t('mosque.form.removed'), { action: { label: t('common.undo'), onPress: restore } });
  };

  return (
    <Screen
      title={t('mosque.title')}
      footer={
        <>
          {submitted && typeof read === 'string' && (
            <AlertText>{t(`mosque.faults.${read}`)}</AlertText>
          )}
          <Button icon="search" label={t('mosque.form.match')} onPress={submit} />
        </>
      }
    >
      {undo && (
        <Banner icon="check-circle" message={t('mosque.applied')}>
          <Button kind="quiet" label={t('mosque.undo')} onPress={undo} />
        </Banner>
      )}
      <Txt tone="muted">{t('mosque.form.intro', { place: placeName })}</Txt>
      {days.map((day, index) => (
        <DayFields
          key={index}
          day={day}
          showFaults={submitted}
          onChange={(changed) => setDays(days.map((other) => (other === day ? changed : other)))}
          onRemove={days.length > 1 || !isBlank(day) ? () => remove(day) : undefined}
          onDone={submit}
        />
      ))}
      {days.length < MOST_MOSQUE_DAYS && (
        <Button kind="quiet" icon="plus" label={t('mosque.form.addDate')} onPress={add} />
      )}
      <Txt variant="small" tone="muted">
        {t('mosque.form.moreDates', { most: MOST_MOSQUE_DAYS })}
      </Txt>
    </Screen>
  );
}
