import type { FileDownload } from '@app/core/api/endpoint.ts';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Ports } from '../ports.ts';

const SHARED_DIRECTORY_NAME = 'SharedFiles';
/** Where expo-document-picker puts its copies. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

export const uploadFile: Ports['uploadFile'] = (
  file,
  { url, method, headers, signal, onProgress },
) =>
  new File(file.uri).upload(url, {
    httpMethod: method,
    uploadType: UploadType.BINARY_CONTENT,
    // An iOS background session waits for the network instead of failing.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });

/** The file outlives the call, because the receiving app may read it after the sheet closes. */
export async function shareFile({ fileName, contentType, bytes }: FileDownload): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  // Android matches no app to a type with parameters, such as `text/csv; charset=utf-8`.
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0] });
}

export function deleteTemporaryFiles(): void {
  for (const name of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
