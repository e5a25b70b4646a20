import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import type { AdhanOffer } from '@/hooks/useReminderArrivals';
import { useT } from '@/providers/LanguageProvider';
import { useReminders } from '@/providers/RemindersProvider';
import { useServices } from '@/providers/ServicesProvider';

import { ReminderProblems } from './ReminderProblems';

/** What Today has to say about reminders. Most of the time that is nothing. */
export function ReminderNotices() {
  const t = useT();
  const { notifier } = useServices();
  const { adhanOffer, anyChosen, showsDenial } = useReminders();
  // A note that came with the first bell would move the others from under the finger.
  const [chosenEarlier] = useState(anyChosen);
  return (
    <>
      {adhanOffer && <AdhanBanner offer={adhanOffer} />}
      <ReminderProblems />
      {notifier.needsOpenPage && chosenEarlier && anyChosen && !showsDenial && (
        <Txt variant="caption" tone="muted" className="text-center">
          {t('reminders.openPageOnly')}
        </Txt>
      )}
    </>
  );
}

function AdhanBanner({ offer }: { offer: AdhanOffer }) {
  const t = useT();
  const prayer = t(`common.times.${offer.prayer}`);
  return (
    <Banner icon="volume-2" message={t('reminders.offer.title', { prayer })}>
      <Button kind="quiet" label={t('common.close')} onPress={offer.dismiss} />
      {offer.playing ? (
        <Button icon="stop-circle" label={t('reminders.stop')} onPress={offer.stop} />
      ) : (
        <Button icon="play" label={t('reminders.offer.play')} onPress={offer.play} />
      )}
    </Banner>
  );
}
