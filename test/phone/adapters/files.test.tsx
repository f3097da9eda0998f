import { pickFile } from '@app/phone/adapters/file-picker.ts';
import { deleteTemporaryFiles, shareFile, uploadFile } from '@app/phone/adapters/files.ts';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const SCHEDULE = {
  fileName: 'schedule.csv',
  contentType: 'text/csv; charset=utf-8',
  bytes: Uint8Array.from([69, 77, 73]),
};

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(['application/pdf'])).toBeNull();
});

test('a file whose provider reports no size is measured', async () => {
  const copy = new File(Paths.cache, 'scan');
  copy.create();
  await copy.write('12345');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  expect(await pickFile(['application/pdf'])).toEqual({ uri: copy.uri, sizeBytes: 5 });
});

test('an upload sends the raw file and reports progress as a fraction', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');
  const onProgress = jest.fn();
  const url = 'https://api.saaf-credit.example/v1/documents/pan';
  const headers = { Authorization: 'Bearer token' };
  await uploadFile({ uri: 'file:///scan.pdf' }, { url, method: 'PUT', headers, onProgress });

  const [, options] = upload.mock.lastCall;
  expect(options).toMatchObject({
    httpMethod: 'PUT',
    uploadType: UploadType.BINARY_CONTENT,
    headers,
  });
  options.onProgress({ bytesSent: 250, totalBytes: 1000 });
  expect(onProgress).toHaveBeenLastCalledWith(0.25);
});

test('the share sheet gets the written file and a plain MIME type', async () => {
  await shareFile(SCHEDULE);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('EMI');
  expect(options).toEqual({ mimeType: 'text/csv' });
});

test('shared and picked copies are deleted', async () => {
  await shareFile(SCHEDULE);
  const sharedCopy = new File(shareAsync.mock.lastCall[0]);
  const pickedCopy = new File(Paths.cache, 'DocumentPicker', 'pan.pdf');
  pickedCopy.create({ intermediates: true });
  deleteTemporaryFiles();
  expect([sharedCopy.exists, pickedCopy.exists]).toEqual([false, false]);
});
