import { MAX_UPLOAD_BYTES } from '@app/core/api/documents.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../render-app.tsx';

const SALARY_SLIP = { uri: 'file:///slip.pdf', sizeBytes: 1000 };

async function pressUpload(ports) {
  await renderApp({
    path: '/documents',
    ports: { pickFile: async () => SALARY_SLIP, ...ports },
  });
  await fireEvent.press(await screen.findByRole('button', { name: 'Upload Salary slip' }));
}

test('a refused picker links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await pressUpload({ pickFile: () => Promise.reject(new Error('Permission denied')) });

  await fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));

  expect(openSettings).toHaveBeenCalled();
});

test('the progress of an upload is shown as a percentage', async () => {
  const reply = Promise.withResolvers();
  await pressUpload({
    uploadFile(_file, { onProgress }) {
      onProgress(0.42);
      return reply.promise;
    },
  });

  expect(await screen.findByText('Uploading 42%')).toBeOnTheScreen();
  await act(async () => reply.resolve({ status: 200, body: '{}' }));
});

test('a file over the limit is refused without an upload', async () => {
  const uploadFile = jest.fn();
  await pressUpload({
    pickFile: async () => ({ ...SALARY_SLIP, sizeBytes: MAX_UPLOAD_BYTES + 1 }),
    uploadFile,
  });

  expect(await screen.findByText(/A file can be at most 5 MB/)).toBeOnTheScreen();
  expect(uploadFile).not.toHaveBeenCalled();
});
