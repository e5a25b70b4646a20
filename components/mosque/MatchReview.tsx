import { AlertText } from '@/components/ui/AlertText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { capitalised, dateText } from '@/lib/formats';
import { goBack } from '@/lib/goBack';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Zone } from '@/src/core/domain/calendar/zones';
import { type Match, ROUNDING_ERROR } from '@/src/core/domain/mosque/matchMosque';

import { ComparisonTable } from './ComparisonTable';
import { FoundSettings } from './FoundSettings';
import { useAppliedMatch } from './useAppliedMatch';

interface Props {
  match: Match;
  zone: Zone;
  onEdit(): void;
}

function Verdict({ match: { congregation, worstError, days } }: Pick<Props, 'match'>) {
  const t = useT();
  if (congregation) {
    return (
      <Banner
        problem
        title={t('mosque.congregation.title')}
        message={t('mosque.congregation.message')}
      />
    );
  }
  if (worstError > ROUNDING_ERROR) {
    return (
      <Banner
        problem
        title={t('mosque.verdict.off', { minutes: worstError })}
        message={t('mosque.verdict.noFormula')}
      />
    );
  }
  return (
    <Banner
      icon="check-circle"
      title={t(worstError ? 'mosque.verdict.close' : 'mosque.verdict.exact')}
      message={t(days.length > 1 ? 'mosque.verdict.severalDates' : 'mosque.verdict.oneDate')}
    />
  );
}

/** What a match would change. Nothing is stored until the user confirms it. */
export function MatchReview({ match, zone, onEdit }: Props) {
  const t = useT();
  const language = useLanguage();
  const { apply, undo, inForce } = useAppliedMatch();
  const movesUntyped = match.days.some(({ times }) =>
    times.some(({ mosque, before, after }) => mosque === undefined && before !== after),
  );

  const applied = inForce(match.calculation);
  const footer = applied ? (
    <>
      <AlertText tone="ink" className="text-center">
        {t(undo ? 'mosque.applied' : 'mosque.alreadyInUse')}
      </AlertText>
      {undo && <Button kind="quiet" label={t('mosque.undo')} onPress={undo} />}
      <Button label={t('mosque.done')} onPress={goBack} />
    </>
  ) : (
    <>
      <Button
        kind={match.congregation ? 'filled' : 'plain'}
        label={t('mosque.edit')}
        onPress={onEdit}
      />
      <Button
        kind={match.congregation ? 'quiet' : 'filled'}
        label={t(match.congregation ? 'mosque.applyAnyway' : 'mosque.apply')}
        onPress={() => apply(match.calculation)}
      />
    </>
  );

  return (
    <Screen title={t('mosque.title')} onBack={onEdit} footer={footer} footerKey={String(applied)}>
      <Verdict match={match} />
      {movesUntyped && <Banner message={t('mosque.verdict.untypedMove')} />}
      {match.days.map(({ date, times }) => {
        const title = capitalised(dateText(date, language, 'full'));
        return (
          <Section key={date} title={title}>
            <ComparisonTable label={title} times={times} zone={zone} />
          </Section>
        );
      })}
      <FoundSettings before={match.replaces} after={match.calculation} />
    </Screen>
  );
}
