import { act, fireEvent, screen } from '@testing-library/react-native';
import { FIXTURE, renderApp } from './render-app.tsx';

test.each([
  ['Home', '/', '780'],
  ['Report', '/report', '780'],
  ['Alerts', '/alerts', /Nothing needs you/],
  ['Settings', '/settings', 'Asha Verma'],
  ['Documents', '/documents', 'Address proof'],
  ['Offers', '/offers', 'Marigold Sample Finance'],
  ['Offer detail', `/offers/${FIXTURE.offerId}`, '₹1,97,640'],
  ['Tracker', `/applications/${FIXTURE.applicationId}`, 'The lender has your application'],
])('%s shows the borrower’s data', async (_name, path, expectedText) => {
  await renderApp({ path });
  expect(await screen.findAllByText(expectedText, { includeHiddenElements: true })).not.toEqual([]);
});

test('a fresh install opens Welcome in the device’s language', async () => {
  await renderApp({ isSignedIn: false, ports: { deviceLanguages: ['hi'] } });
  expect(await screen.findByLabelText('मोबाइल नंबर')).toBeOnTheScreen();
});

test('the calculator answers as the borrower types, before sign-in', async () => {
  await renderApp({ path: '/emi-calculator', isSignedIn: false });
  await fireEvent.changeText(await screen.findByLabelText('Loan amount'), '2,00,000');
  expect(await screen.findAllByText('₹17,770')).not.toEqual([]);
});

test('the plan draws the score history with the native chart', async () => {
  await renderApp({ path: '/plan' });
  const chart = await screen.findByRole('img', { name: /780/ });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const labels = chart.queryAll((node) => node.type === 'RNSVGTSpan');
  expect(labels.map((label) => label.props.content)).toContain('780');
});

test('pressing a notification opens its route', async () => {
  const { state } = await renderApp();
  await screen.findByText('Your credit');
  await act(async () => state.pressNotification('/documents'));
  expect(await screen.findByText('Address proof')).toBeOnTheScreen();
});

test('a failure to open the storage offers another try', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getItem = jest
    .fn()
    .mockRejectedValueOnce(new Error('Keystore is unavailable'))
    .mockResolvedValue(null);
  await renderApp({ isSignedIn: false, ports: { secureStorage: { getItem } } });
  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a failure to save the language is shown', async () => {
  const { state } = await renderApp({ isSignedIn: false });
  const languageButton = await screen.findByRole('button', { name: 'हिंदी' });
  state.database.exec('drop table stored_values');
  await fireEvent.press(languageButton);
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
