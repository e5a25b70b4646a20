import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Txt } from '@/components/ui/Txt';
import { useAlertSpoken } from '@/hooks/useSpoken';
import { useLanguage, useT } from '@/providers/LanguageProvider';
import type { Download, Downloads } from '@/src/core/application/recitation/downloads';
import { surahName } from '@/src/core/domain/quran/surahs';

import { sizeText } from './sizeText';

interface Props extends PropsWithChildren {
  downloads: Downloads;
  download: Download;
}

/** A download's state, under `children`, with the buttons that cancel, retry or delete it. */
export function DownloadRow({ downloads, download, children }: Props) {
  const t = useT();
  const language = useLanguage();
  const [confirming, setConfirming] = useState(false);
  const { track } = download;
  const name = surahName(track.surah, language);
  const remove = () => downloads.remove(track);

  const stateText =
    download.state === 'cached'
      ? sizeText(download.bytes, language, t)
      : download.state === 'failed'
        ? t(`recitation.faults.${download.fault}`)
        : t('recitation.downloading', { percent: download.percent });
  useAlertSpoken(download.state === 'failed' ? stateText : undefined);

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 gap-1">
        {children}
        <Txt
          variant="small"
          figures
          role={download.state === 'failed' ? 'alert' : undefined}
          tone={download.state === 'failed' ? 'danger' : 'muted'}
        >
          {stateText}
        </Txt>
        {download.state === 'downloading' && (
          <ProgressBar share={download.percent / 100} label={t('recitation.download')} />
        )}
      </View>
      {download.state === 'failed' && (
        <IconButton
          icon="refresh-cw"
          tone="accent"
          label={t('recitation.retry', { name })}
          onPress={() => void downloads.start(track)}
        />
      )}
      {download.state === 'cached' ? (
        <IconButton
          icon="trash-2"
          tone="danger"
          label={t('recitation.delete', { name })}
          onPress={() => setConfirming(true)}
        />
      ) : (
        <IconButton icon="x" label={t('recitation.cancel', { name })} onPress={remove} />
      )}
      <Dialog
        open={confirming}
        title={t('recitation.delete', { name })}
        message={t('recitation.deleteMessage')}
        confirm={{ label: t('common.delete'), danger: true, onPress: remove }}
        onClose={() => setConfirming(false)}
      />
    </View>
  );
}
