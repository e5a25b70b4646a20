import { memo } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Recitation } from '@/hooks/useRecitation';
import { useDownloads } from '@/providers/DownloadsProvider';
import { useT } from '@/providers/LanguageProvider';
import { surahOf } from '@/src/core/domain/quran/surahs';

import { DownloadOffer, UnfinishedDownload } from './BarDownload';
import { ReciterButton } from './ReciterButton';
import { SeekBar } from './SeekBar';

interface Props {
  recitation: Recitation;
  /** The ayah at which Play begins, such as the one on screen. */
  startAyah?(): number;
}

const FLOATING = { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.12)' };

export const RecitationBar = memo(function RecitationBar({ recitation, startAyah }: Props) {
  const t = useT();
  const { status, ayah, track } = recitation;
  const downloads = useDownloads();
  const ayahCount = surahOf(track.surah)?.ayahCount ?? 0;
  const isOn = status === 'playing' || status === 'loading';

  const step = (by: number) => recitation.goTo(Math.max(1, (ayah ?? 1) + by));

  function toggle() {
    if (isOn) recitation.pause();
    else if (status === 'paused') recitation.resume();
    else recitation.playFrom(startAyah?.() ?? 1);
  }

  const title =
    ayah === null
      ? t('recitation.title')
      : status === 'loading'
        ? t('recitation.loading')
        : t('recitation.verseOf', { ayah, total: ayahCount });

  return (
    <View
      role="group"
      aria-label={t('recitation.title')}
      className="mx-3 mb-3 mt-1 rounded-lg border border-line bg-card p-2"
      style={FLOATING}
    >
      {ayah !== null && <SeekBar recitation={recitation} />}
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <ReciterButton title={title} />
        <View className="flex-row items-center">
          <IconButton
            icon="skip-back"
            label={t('recitation.previous')}
            disabled={ayah === null}
            onPress={() => step(-1)}
          />
          <IconButton
            kind="filled"
            icon={isOn ? 'pause' : 'play'}
            label={t(isOn ? 'recitation.pause' : 'recitation.play')}
            aria-busy={status === 'loading'}
            onPress={toggle}
          />
          <IconButton
            icon="skip-forward"
            label={t('recitation.next')}
            disabled={ayah === null || ayah === ayahCount}
            onPress={() => step(1)}
          />
          {downloads && <DownloadOffer downloads={downloads} track={track} />}
        </View>
      </View>
      {downloads && <UnfinishedDownload downloads={downloads} track={track} />}
    </View>
  );
});
