import type { SoundSource } from '@/src/core/application/audio/soundPlayer';

export const seekableAsset = async (asset: number): Promise<SoundSource> => asset;
