import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { CompassState } from '@/hooks/useCompass';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { HeadingAccess } from '@/src/core/application/qibla/headingSource';

interface Props {
  state: CompassState;
  access?: HeadingAccess;
  onAsk(): void;
  degrees: number;
}

/** Why the dial stands still or may be off, and what to do about it. */
export function CompassTrouble({ state, access, onAsk, degrees }: Props) {
  const t = useT();
  const { heading } = useServices();
  const byHand = t('qibla.byHand', { degrees });

  if (access === 'askable' || access === 'refused') {
    return (
      <Banner icon="compass" title={t(`qibla.needs.${heading.needs}`)} message={byHand}>
        {access === 'askable' && <Button label={t('qibla.allow')} onPress={onAsk} />}
        {access === 'refused' && heading.openSettings && (
          <Button label={t('qibla.openSettings')} onPress={heading.openSettings} />
        )}
      </Banner>
    );
  }
  if (state.sensor === 'missing') {
    return <Banner icon="compass" title={t('qibla.noSensor')} message={byHand} />;
  }
  if (state.sensor === 'live' && !state.calibrated) {
    return (
      <Banner icon="refresh-cw" title={t('qibla.calibrate')} message={t('qibla.figureEight')} />
    );
  }
  return null;
}
