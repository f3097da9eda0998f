import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeAppState, renderApp } from '../render-app.tsx';

const LOCK_TITLE = 'Saaf Credit is locked';

async function renderWithLock({ path = '/calculator', isEnabled = true, isEnrolled = true } = {}) {
  const prompts: ((isPassed: boolean) => void)[] = [];
  const biometrics = {
    isEnrolled: async () => isEnrolled,
    authenticate: () => new Promise((resolve) => prompts.push(resolve)),
  };
  const device = await renderApp({
    path,
    storedValues: { isAppLockEnabled: isEnabled },
    ports: { biometrics },
  });
  await screen.findAllByText('Settings', { includeHiddenElements: true });
  return { device, prompts, answerPrompt: (isPassed) => act(async () => prompts.at(-1)(isPassed)) };
}

test('the app starts locked, with its content hidden from screen readers', async () => {
  const { prompts } = await renderWithLock();
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loan amount')).toBeNull();
  expect(prompts).toHaveLength(1);
});

test('passing the prompt unlocks it', async () => {
  const { answerPrompt } = await renderWithLock();
  await answerPrompt(true);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  expect(screen.getByLabelText('Loan amount')).toBeVisible();
});

test('after a failed prompt, Unlock prompts again', async () => {
  const { answerPrompt, prompts } = await renderWithLock();
  await answerPrompt(false);
  await fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(prompts).toHaveLength(2);
});

test('a form keeps its input through a lock in the background', async () => {
  const { answerPrompt } = await renderWithLock();
  await answerPrompt(true);
  await fireEvent.changeText(screen.getByLabelText('Loan amount'), '2,50,000');
  await changeAppState('background');
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  await changeAppState('active');
  await answerPrompt(true);
  expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('2,50,000');
});

test('a system dialog over the app does not lock it', async () => {
  const { answerPrompt } = await renderWithLock();
  await answerPrompt(true);
  await changeAppState('inactive');
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test.each([true, false])(
  'the passcode screen does not cause another prompt (passed: %s)',
  async (isPassed) => {
    const { answerPrompt, prompts } = await renderWithLock();
    await changeAppState('background');
    await answerPrompt(isPassed);
    await changeAppState('active');
    expect(prompts).toHaveLength(1);
  },
);

test('a phone whose screen lock was removed stays locked and says why', async () => {
  await renderWithLock({ isEnrolled: false });
  expect(await screen.findByText(/no longer has a screen lock/)).toBeOnTheScreen();
});

test.each([true, false])(
  'Settings turns the lock on only after a passed prompt (passed: %s)',
  async (isPassed) => {
    const { answerPrompt } = await renderWithLock({ path: '/settings', isEnabled: false });
    await fireEvent.press(await screen.findByRole('switch', { name: 'App lock' }));
    await answerPrompt(isPassed);
    await changeAppState('background');
    expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isPassed);
  },
);

test('the app switcher is hidden for a signed-in borrower even without the lock', async () => {
  const { device } = await renderWithLock({ isEnabled: false });
  await waitFor(() => expect(device.state.isScreenHidden).toBe(true));
});

test('a failed sign-out from the lock screen is shown', async () => {
  const { device } = await renderWithLock();
  device.state.database.exec('drop table stored_values');
  await fireEvent.press(screen.getByRole('button', { name: 'Sign out instead' }));
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
