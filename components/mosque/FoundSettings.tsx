import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { decimalText, signedText } from '@/lib/formats';
import type { Translate } from '@/locales/translator';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Language } from '@/src/core/domain/language';
import type { Calculation } from '@/src/core/domain/times/calculation';
import { TIME_NAMES } from '@/src/core/domain/times/names';

const SETTINGS = [
  'method',
  'asr',
  'highLatRule',
  'limitShortNights',
  'polarRule',
  'adjustments',
] as const;
type Setting = (typeof SETTINGS)[number];

/** These mean nothing to most places, so they show only when a match changes them. */
const RARE: Setting[] = ['limitShortNights', 'polarRule'];

function inWords(
  calculation: Calculation,
  t: Translate,
  language: Language,
): Record<Setting, string> {
  const { method, custom, adjustments } = calculation;
  const angle = (name: 'fajr' | 'maghrib' | 'isha') => {
    const degrees = custom[`${name}Angle`];
    return degrees ? `${t(`common.times.${name}`)}\u00a0${decimalText(degrees, language)}°` : '';
  };
  const isha = angle('isha') || t('mosque.settings.ishaInterval', { minutes: custom.ishaMinutes });
  const figures = [angle('fajr'), angle('maghrib'), isha].filter(Boolean).join(', ');
  const adjusted = TIME_NAMES.filter((name) => adjustments[name]).map((name) => {
    const minutes = t('common.minutes', { value: signedText(adjustments[name], language) });
    return `${t(`common.times.${name}`)} ${minutes}`.replace(/ /g, '\u00a0');
  });
  return {
    method: t(`common.methods.${method}`) + (method === 'Custom' ? ` (${figures})` : ''),
    asr: t(`common.asr.${calculation.asr}`),
    highLatRule: t(`common.highLatRules.${calculation.highLatRule}`),
    limitShortNights: t(
      calculation.limitShortNights ? 'mosque.settings.yes' : 'mosque.settings.no',
    ),
    polarRule: t(`mosque.settings.${calculation.polarRule}`),
    adjustments: adjusted.join(', ') || t('mosque.settings.none'),
  };
}

export function FoundSettings({ before, after }: Record<'before' | 'after', Calculation>) {
  const t = useT();
  const language = useLanguage();
  const was = inWords(before, t, language);
  const becomes = inWords(after, t, language);
  return (
    <Section title={t('mosque.settings.title')}>
      <Card rows testID="found-settings">
        {SETTINGS.filter((key) => !RARE.includes(key) || was[key] !== becomes[key]).map((key) => (
          <View key={key} className="gap-0.5 px-3 py-2.5">
            <Txt variant="caption" tone="muted">
              {t(`mosque.settings.${key}`)}
            </Txt>
            <Txt variant="strong">{becomes[key]}</Txt>
            {was[key] !== becomes[key] && (
              <Txt variant="small" tone="muted">
                {t('mosque.settings.was', { value: was[key] })}
              </Txt>
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
}
