import { router } from 'expo-router';
import { View } from 'react-native';

import { TranslationPicker } from '@/components/quran/TranslationPicker';
import { ReciterSettings } from '@/components/recitation/ReciterSettings';
import { ClockQuestion } from '@/components/times/ClockQuestion';
import { calculationText } from '@/components/times/wording';
import { Card } from '@/components/ui/Card';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Picker } from '@/components/ui/Picker';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Txt } from '@/components/ui/Txt';
import { useRecord } from '@/hooks/useRecord';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { usePrayerTimes } from '@/providers/TimesProvider';
import { placeRecord } from '@/src/core/application/places/placeRecord';
import { preferencesRecord, THEME_CHOICES } from '@/src/core/application/preferences';
import { calculationRecord } from '@/src/core/application/times/calculationRecord';
import { placeLabel } from '@/src/core/domain/places/placeLabel';

import { EraseRow } from './EraseRow';
import { useLanguageChoice } from './useLanguageChoice';

function PrayerSection() {
  const t = useT();
  const language = useLanguage();
  const dispute = usePrayerTimes()?.dispute;
  const [place] = useRecord(placeRecord);
  const [calculation] = useRecord(calculationRecord);
  return (
    <Section icon="sun" title={t('settings.prayer')}>
      <Card rows>
        <Row
          icon="map-pin"
          title={t('settings.location')}
          detail={place ? placeLabel(place, language) : t('common.setLocation')}
          onPress={() => router.push('/place')}
        />
        <Row
          icon="clock"
          title={t('settings.times')}
          detail={calculationText(calculation, t)}
          onPress={() => router.push('/settings/times')}
        />
        <Row
          icon="bell"
          title={t('settings.reminders')}
          detail={t('settings.remindersNote')}
          onPress={() => router.push('/settings/reminders')}
        />
      </Card>
      {dispute && <ClockQuestion dispute={dispute} />}
    </Section>
  );
}

export function SettingsHome() {
  const t = useT();
  const [preferences, setPreferences] = useRecord(preferencesRecord);
  const languageChoice = useLanguageChoice();

  return (
    <Screen kind="tab" title={t('common.tabs.settings')}>
      <PrayerSection />

      <Section icon="type" title={t('settings.display')}>
        <Card rows>
          <Picker icon="globe" {...languageChoice} />
          <View className="gap-2 px-4 py-3">
            <Txt className="font-medium">{t('settings.theme.title')}</Txt>
            <Segmented
              label={t('settings.theme.title')}
              value={preferences.theme}
              options={THEME_CHOICES.map((value) => ({
                value,
                label: t(`settings.theme.${value}`),
              }))}
              onChange={(theme) => setPreferences({ ...preferences, theme })}
            />
          </View>
        </Card>
      </Section>

      <Section icon="book-open" title={t('common.tabs.quran')}>
        <Card rows>
          <TranslationPicker />
          <ReciterSettings />
        </Card>
      </Section>

      <Section icon="shield" title={t('settings.privacy')} note={t('settings.privacyNote')}>
        <Card rows>
          <EraseRow />
        </Card>
      </Section>

      <Disclaimer />
      <Card rows>
        <Row
          icon="info"
          title={t('settings.about.title')}
          detail={t('settings.about.note')}
          onPress={() => router.push('/settings/about')}
        />
      </Card>
    </Screen>
  );
}
