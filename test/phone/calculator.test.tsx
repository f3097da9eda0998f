import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderApp } from './render-app.tsx';

const SUMMARY = 'EMI ₹8,885 · APR 16.56%';
const KEYBOARD_EVENT = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };

async function emitKeyboardEvent(eventName) {
  await act(async () => DeviceEventEmitter.emit(eventName, KEYBOARD_EVENT));
}

test('a summary of the result is pinned only while the keyboard is open', async () => {
  await renderApp({ path: '/emi-calculator', isSignedIn: false });
  await screen.findByLabelText('Loan amount');

  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.getByText(SUMMARY)).toBeOnTheScreen();

  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.queryByText(SUMMARY)).toBeNull();
});

test('the schedule passes a calendar file to the share sheet', async () => {
  const shareFile = jest.fn();
  await renderApp({ path: '/planner/schedule', isSignedIn: false, ports: { shareFile } });

  await fireEvent.press(await screen.findByRole('button', { name: 'Add to calendar' }));

  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'emi-due-dates.ics', contentType: 'text/calendar' }),
  );
});
