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

describe('a keystroke', () => {
  /** A native element gets a new `props` object only when React renders it. */
  async function listRenderedElements(path, amountText) {
    await renderApp({ path });
    const input = await screen.findByLabelText('Loan amount');
    const previousProps = new Set(screen.container.queryAll(() => true).map(({ props }) => props));
    await fireEvent.changeText(input, amountText);
    return screen.container.queryAll(({ props }) => !previousProps.has(props));
  }

  test('renders only the texts that it changes', async () => {
    const elements = await listRenderedElements('/emi-calculator', '200000');

    const texts = elements
      .filter(({ type }) => type === 'Text')
      .flatMap(({ children }) => children);
    expect(texts).toEqual(['₹17,770', '₹1,95,280', '₹13,237', '₹4,720', '₹2,13,237']);
  });

  test.each([
    ['/emi-calculator', 27],
    ['/simulator', 20],
  ])('at %s renders at most %i native elements', async (path, maxCount) => {
    const elements = await listRenderedElements(path, '200000');

    expect(elements.length).toBeLessThanOrEqual(maxCount);
  });
});
