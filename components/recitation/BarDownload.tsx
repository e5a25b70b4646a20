// The audio bar's two places for a download. Each follows the progress alone, so the bar does not.
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useObserved } from '@/hooks/useObserved';
import { useT } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Downloads } from '@/src/core/application/recitation/downloads';
import { trackPath, type Track } from '@/src/core/domain/recitation/reciters';

import { DownloadRow } from './DownloadRow';

interface Props {
  downloads: Downloads;
  track: Track;
}

export function DownloadOffer({ downloads, track }: Props) {
  const t = useT();
  const { bundledRecitation, recitationHost } = useServices();
  const download = useObserved(downloads.entries)[trackPath(track)];

  if (download?.state === 'cached' || bundledRecitation(track)) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('recitation.offline')}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="check-circle" tone="muted" />
      </View>
    );
  }
  return (
    recitationHost && (
      <IconButton
        icon="download"
        label={t('recitation.download')}
        disabled={download !== undefined}
        onPress={() => void downloads.start(track)}
      />
    )
  );
}

export function UnfinishedDownload({ downloads, track }: Props) {
  const download = useObserved(downloads.entries)[trackPath(track)];
  if (!download || download.state === 'cached') return null;
  return (
    <View className="mt-2 border-t border-line pl-2 pt-1">
      <DownloadRow downloads={downloads} download={download} />
    </View>
  );
}
