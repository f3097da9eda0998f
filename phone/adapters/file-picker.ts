import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '../ports.ts';

export async function pickFile(contentTypes: readonly string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: [...contentTypes],
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  // Some Android document providers report no size.
  return { uri: asset.uri, sizeBytes: asset.size ?? new File(asset.uri).size };
}
