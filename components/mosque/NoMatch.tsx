import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { dateText } from '@/lib/formats';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Match, MatchResult } from '@/src/core/domain/mosque/matchMosque';

interface Props {
  result: Exclude<MatchResult, Match>;
  onEdit(): void;
}

/** Why no settings are offered. */
export function NoMatch({ result, onEdit }: Props) {
  const t = useT();
  const language = useLanguage();

  const explain = () => {
    if (result.outcome === 'hourOff') {
      const date = dateText(result.date, language, 'long');
      const message = t(`mosque.hourOff.${result.direction}`, { date });
      return {
        title: t('mosque.hourOff.title'),
        message: `${message} ${t('mosque.hourOff.advice')}`,
      };
    }
    const times = result.misfits
      .map(
        ({ name, date }) =>
          `${t(`common.times.${name}`)} (${dateText(date, language, 'dayAndMonth')})`,
      )
      .join(', ');
    const advice = result.congregation ? 'mosque.congregation.message' : 'mosque.noFit.advice';
    return {
      title: t(result.congregation ? 'mosque.congregation.title' : 'mosque.noFit.title'),
      message: `${t('mosque.noFit.message', { times })} ${t(advice)}`,
    };
  };

  return (
    <Screen title={t('mosque.title')} onBack={onEdit}>
      <EmptyState icon={result.outcome === 'hourOff' ? 'clock' : 'alert-circle'} {...explain()}>
        <Button label={t('mosque.edit')} onPress={onEdit} />
      </EmptyState>
    </Screen>
  );
}
