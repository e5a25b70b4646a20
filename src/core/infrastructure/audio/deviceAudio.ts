import { BUNDLED_CLIPS } from '@/generated/clips';
import type { AudioServices } from '@/src/core/application/audio/soundPlayer';
import { createSoundStage } from '@/src/core/application/audio/soundStage';

import { handlePlayRejections } from './playRejections';
import { recordingPerformer } from './recordingPerformer';
import { createVoiceFinder, speechPerformer } from './speechPerformer';

export function createDeviceAudio(): AudioServices {
  const perform = createSoundStage();
  const findVoice = createVoiceFinder();
  handlePlayRejections();
  return {
    sounds: { play: (source, options) => perform(recordingPerformer(source, options)) },
    arabicVoice: { speak: (text) => perform(speechPerformer(text, findVoice)) },
    clip: (key) => BUNDLED_CLIPS[key],
  };
}
