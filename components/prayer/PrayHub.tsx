import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { Picker } from '@/components/ui/Picker';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Toggle } from '@/components/ui/Toggle';
import { Txt } from '@/components/ui/Txt';
import { useRecord } from '@/hooks/useRecord';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { prayerOptionsRecord } from '@/src/core/application/prayer/records';
import {
  MODES,
  optionsToLink,
  WITR_FORMS,
  type PrayerOptions,
} from '@/src/core/domain/prayer/options';
import { SHORT_SURAHS } from '@/src/core/domain/prayer/phrases';
import { TEMPLATE_IDS, TEMPLATES } from '@/src/core/domain/prayer/templates';
import { surahName } from '@/src/core/domain/quran/surahs';

import { PrayerGrid } from './PrayerGrid';

export function PrayHub() {
  const t = useT();
  const language = useLanguage();
  const [options, update] = useRecord(prayerOptionsRecord);
  const linked = useLocalSearchParams().prayer;
  const preset = TEMPLATE_IDS.find((id) => id === linked);
  const { kind } = TEMPLATES[options.prayer];

  useEffect(() => {
    if (preset) update((current) => ({ ...current, prayer: preset, mode: 'guided' }));
  }, [preset, update]);

  const field = <Name extends keyof PrayerOptions>(name: Name) => ({
    value: options[name],
    onChange(value: PrayerOptions[Name]) {
      // Without its parameter, the same link presets the prayer again.
      if (linked) router.setParams({ prayer: undefined });
      update((current) => ({ ...current, [name]: value }));
    },
  });

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.pray')}
      footer={
        <Button
          icon="play"
          label={t('prayer.hub.start')}
          onPress={() => router.navigate({ pathname: '/player', params: optionsToLink(options) })}
        />
      }
    >
      {!!linked && !preset && <Banner message={t('prayer.player.badLink')} />}
      <Card rows>
        <Row
          icon="droplet"
          title={t('prayer.wudu.title')}
          detail={t('prayer.hub.wuduHint')}
          onPress={() => router.navigate('/wudu')}
        />
      </Card>
      <PrayerGrid {...field('prayer')} />
      {options.prayer === 'witr3' && (
        <Choice
          label={t('prayer.hub.witrForm')}
          options={WITR_FORMS.map((value) => ({
            value,
            label: t(`prayer.hub.${value}`),
            detail: t(`prayer.hub.${value}Hint`),
          }))}
          {...field('witr')}
        />
      )}
      <Segmented
        label={t('prayer.hub.mode')}
        options={MODES.map((value) => ({ value, label: t(`prayer.modes.${value}`) }))}
        {...field('mode')}
      />
      <Txt variant="small" tone="muted" className="-mt-2 px-1">
        {t(`prayer.modeHints.${options.mode}`)}
      </Txt>
      <Card rows>
        <Picker
          label={t('prayer.hub.surah')}
          options={SHORT_SURAHS.map((value) => ({
            value,
            label: `${surahName(value, language)} (${value})`,
          }))}
          {...field('surah')}
        />
        {kind === 'witr' && <Toggle title={t('prayer.hub.qunut')} {...field('qunut')} />}
      </Card>
      <Section title={t('prayer.hub.before')}>
        <Card rows>
          <Toggle title={t('prayer.hub.wudu')} {...field('wudu')} />
          <Toggle title={t('prayer.hub.qibla')} {...field('qibla')} />
          {kind === 'fard' && <Toggle title={t('prayer.hub.iqama')} {...field('iqama')} />}
        </Card>
      </Section>
    </Screen>
  );
}
