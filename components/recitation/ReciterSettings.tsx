import { router } from 'expo-router';
import { View } from 'react-native';

import { Picker } from '@/components/ui/Picker';
import { Row } from '@/components/ui/Row';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useReciterChoice } from './useReciterChoice';

/** Rows for a card in Settings: the reciter and, on phones, the downloads. */
export function ReciterSettings() {
  const t = useT();
  const { downloadFolder } = useServices();
  return (
    <>
      <Picker icon="mic" {...useReciterChoice()} />
      {downloadFolder && (
        <View className="border-t border-line">
          <Row
            icon="download"
            title={t('recitation.downloads.title')}
            onPress={() => router.push('/settings/downloads')}
          />
        </View>
      )}
    </>
  );
}
