import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readTextAsset(moduleId: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return new File(localUri ?? uri).text();
}
