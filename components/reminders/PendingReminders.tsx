import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useClockFormat } from '@/hooks/useClockFormat';
import { capitalised, dateText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import { useServices } from '@/providers/ServicesProvider';
import { wallClock, type Zone } from '@/src/core/domain/calendar/zones';
import { DAYS_AHEAD } from '@/src/core/domain/reminders/plan';

const SHOWN_AT_FIRST = 5;

/** What the system says it holds, which is the proof that a reminder is set. */
export function PendingReminders({ zone }: { zone: Zone }) {
  const t = useT();
  const language = useLanguage();
  const formatClock = useClockFormat();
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
          {(showsAll ? pending : pending.slice(0, SHOWN_AT_FIRST)).map(
            ({ id, at, title, sound }) => {
              const date = capitalised(dateText(wallClock(at, zone).date, language, 'short'));
              return (
                <Row
                  key={id}
                  testID="pending-reminder"
                  title={title}
                  detail={`${date} · ${t(`reminders.sound.${sound}`)}`}
                  trailing={
                    <Txt variant="strong" figures>
                      {formatClock(at, zone)}
                    </Txt>
                  }
                />
              );
            },
          )}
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
