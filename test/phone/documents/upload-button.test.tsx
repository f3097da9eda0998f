import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../render-app.tsx';

const FILE_OF_UNKNOWN_SIZE = {
  uri: 'file:///slip.pdf',
  name: 'slip.pdf',
  sizeBytes: null,
  contentType: null,
};

const TOO_LARGE_REPLY = {
  status: 413,
  body: JSON.stringify({ error: { code: 'body-too-large', params: {} } }),
};

async function pressUpload(ports) {
  await renderApp({
    path: '/documents',
    ports: { pickFile: async () => FILE_OF_UNKNOWN_SIZE, ...ports },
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
  await act(async () => reply.resolve(TOO_LARGE_REPLY));
});

test('the server’s refusal of a file of unknown size names the limit', async () => {
  await pressUpload({ uploadFile: async () => TOO_LARGE_REPLY });

  expect(await screen.findByText(/^A file can be at most 5 MB/)).toBeOnTheScreen();
});
