import { Asset } from 'expo-asset';

import type { SoundSource } from '@/src/core/application/audio/soundPlayer';

const held = new Map<number, SoundSource>();

/**
 * A browser cannot seek in a file that is served without ranges, as the offline cache and some
 * servers do. In memory it can, and the bundled surahs are small.
 */
export async function seekableAsset(asset: number): Promise<SoundSource> {
  const source = held.get(asset) ?? (await readIntoMemory(asset));
  held.set(asset, source);
  return source;
}

async function readIntoMemory(asset: number) {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return { uri: URL.createObjectURL(await response.blob()) };
}
