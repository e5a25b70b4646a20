import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useClockValue } from '@/hooks/useClockValue';
import { useRecord } from '@/hooks/useRecord';
import { useT } from '@/providers/LanguageProvider';
import { clockAnswerRecord, type ClockDispute } from '@/src/core/application/times/localClock';
import { MINUTE } from '@/src/core/domain/calendar/civilDate';

/** Shows both clocks where the phone's zone rules and ours disagree, and asks which is right. */
export function ClockQuestion({ dispute }: { dispute: ClockDispute }) {
  const t = useT();
  const clockText = useClockFormat();
  const now = useClockValue((instant) => instant - (instant % MINUTE));
  const [, setAnswer] = useRecord(clockAnswerRecord);
  return (
    <Banner icon="clock" title={t('today.clock.question')} message={t('today.clock.reason')}>
      {(['bundled', 'phone'] as const).map((follow) => (
        <Button
          key={follow}
          kind={dispute.follow === follow ? 'filled' : 'quiet'}
          icon={dispute.follow === follow ? 'check' : undefined}
          className="grow"
          label={t(`today.clock.${follow}`, { time: clockText(now, dispute[follow]) })}
          onPress={() => setAnswer({ zone: dispute.bundled.name, gap: dispute.gap, follow })}
        />
      ))}
    </Banner>
  );
}
