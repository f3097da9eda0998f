import { act, screen, userEvent } from '@testing-library/react-native';
import { FIXTURE, renderApp } from './render-app.tsx';

async function pressTwice(name) {
  const button = await screen.findByRole('button', { name });
  await userEvent.press(button);
  await userEvent.press(button);
}

test.each([
  ['/settings', /Documents/, 'Address proof'],
  ['/calculator', /Repayment schedule/, 'First EMI date'],
  [`/applications/${FIXTURE.applicationId}`, /Messages/, 'No messages yet'],
])('a double tap on link %# opens one screen', async (path, linkName, expectedText) => {
  await renderApp({ path });

  await pressTwice(linkName);

  expect(await screen.findAllByText(expectedText, { includeHiddenElements: true })).toHaveLength(1);
});

test.each([
  ['pickFile', '/documents', 'Upload Salary slip'],
  ['shareFile', '/planner/schedule', /CSV/],
])('a double tap calls %s once', async (portName, path, buttonName) => {
  const systemSheet = Promise.withResolvers();
  const port = jest.fn(() => systemSheet.promise);
  await renderApp({ path, ports: { [portName]: port } });

  await pressTwice(buttonName);
  await act(async () => systemSheet.resolve(null));

  expect(port).toHaveBeenCalledTimes(1);
});
