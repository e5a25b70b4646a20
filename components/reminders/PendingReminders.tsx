import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { capitalised, dateText } from '@/lib/formats';
import { summaryOf } from '@/lib/reminderWording';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Notice } from '@/src/core/application/reminders/notifier';
import { MINUTE } from '@/src/core/domain/calendar/civilDate';
import { wallClock, type Zone } from '@/src/core/domain/calendar/zones';
import { DAYS_AHEAD } from '@/src/core/domain/reminders/plan';

const SHOWN_AT_FIRST = 5;

/** What the system says it holds, which is the proof that a reminder is set. */
export function PendingReminders({ zone }: { zone: Zone }) {
  const t = useT();
  const { needsOpenPage } = useServices().notifier;
  const { pending, failed } = useReminders();
  const [showsAll, setShowsAll] = useState(false);
  if (!pending) return null;

  function note() {
    if (pending?.length === 0)
      return t(failed ? 'reminders.failed.message' : 'reminders.pending.none');
    return needsOpenPage ? undefined : t('reminders.pending.window', { days: DAYS_AHEAD });
  }

  return (
    <Section icon="list" title={t('reminders.pending.title')} note={note()}>
      {pending.length > 0 && (
        <Card rows>
          {(showsAll ? pending : pending.slice(0, SHOWN_AT_FIRST)).map((notice) => (
            <PendingRow key={notice.id} notice={notice} zone={zone} />
          ))}
        </Card>
      )}
      {pending.length > SHOWN_AT_FIRST && (
        <Button
          kind="plain"
          aria-expanded={showsAll}
          label={
            showsAll
              ? t('reminders.pending.showFewer')
              : t('reminders.pending.showAll', { total: pending.length })
          }
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Section>
  );
}

function PendingRow({ notice, zone }: { notice: Notice; zone: Zone }) {
  const t = useT();
  const language = useLanguage();
  const formatClock = useClockFormat();
  const { at, prayer, sound } = notice;
  const date = capitalised(dateText(wallClock(at, zone).date, language, 'short'));
  return (
    <Row
      testID="pending-reminder"
      // Not the notice's own title: in a list, "in 10 minutes" would read as a countdown.
      title={`${prayer ? t(`common.times.${prayer.name}`) : notice.title} · ${date}`}
      detail={
        prayer ? summaryOf((prayer.at - at) / MINUTE, sound, t) : t(`reminders.sound.${sound}`)
      }
      trailing={
        <Txt variant="strong" figures>
          {formatClock(at, zone)}
        </Txt>
      }
    />
  );
}
