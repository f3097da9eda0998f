import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../ports.ts';

export async function pickFile(contentTypes: readonly string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({
    type: [...contentTypes],
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    sizeBytes: asset.size ?? null,
    contentType: asset.mimeType ?? null,
  };
}
