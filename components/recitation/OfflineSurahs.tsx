import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { useObserved } from '@/hooks/useObserved';
import { useDownloads } from '@/providers/DownloadsProvider';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Downloads } from '@/src/core/application/recitation/downloads';
import { surahName } from '@/src/core/domain/quran/surahs';
import { RECITERS } from '@/src/core/domain/recitation/reciters';

import { DownloadRow } from './DownloadRow';
import { sizeText } from './sizeText';

export function OfflineSurahs() {
  const t = useT();
  const downloads = useDownloads();
  return (
    <Screen title={t('recitation.downloads.title')}>
      {downloads ? <DownloadList downloads={downloads} /> : <NoDownloads reason="web" />}
    </Screen>
  );
}

function DownloadList({ downloads }: { downloads: Downloads }) {
  const t = useT();
  const language = useLanguage();
  const { recitationHost } = useServices();
  const all = Object.values(useObserved(downloads.entries))
    .filter((download) => download !== undefined)
    .sort((a, b) => a.track.surah - b.track.surah);
  if (all.length === 0) return <NoDownloads reason={recitationHost ? 'hint' : 'noHost'} />;

  return RECITERS.map(({ id, name }) => {
    const own = all.filter(({ track }) => track.reciterId === id);
    const bytes = own.reduce((sum, one) => sum + (one.state === 'cached' ? one.bytes : 0), 0);
    const note = bytes
      ? t('recitation.downloads.total', { size: sizeText(bytes, language, t) })
      : undefined;
    return (
      own.length > 0 && (
        <Section key={id} icon="mic" title={name} note={note}>
          <Card rows>
            {own.map((download) => (
              <View key={download.track.surah} className="py-2 pl-4 pr-1">
                <DownloadRow downloads={downloads} download={download}>
                  <Txt className="font-medium">
                    {download.track.surah}. {surahName(download.track.surah, language)}
                  </Txt>
                </DownloadRow>
              </View>
            ))}
          </Card>
        </Section>
      )
    );
  });
}

function NoDownloads({ reason }: { reason: 'hint' | 'noHost' | 'web' }) {
  const t = useT();
  return (
    <EmptyState
      icon="download"
      title={t('recitation.downloads.empty')}
      message={t(`recitation.downloads.${reason}`)}
    >
      <Button label={t('recitation.downloads.open')} onPress={() => router.dismissTo('/quran')} />
    </EmptyState>
  );
}
