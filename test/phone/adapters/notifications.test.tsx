import { scheduleBackgroundTask } from '@app/phone/adapters/background-task.ts';
import { notifications } from '@app/phone/adapters/notifications.ts';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await notifications.getPermission()).toBe(expected);
});

test('only Android creates a channel before asking', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await notifications.requestPermission('Alerts')).toBe('denied');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test('the press that launched the app reports the shown notification’s path', async () => {
  await notifications.show(
    { id: '7', title: 'New alert', body: 'Open', path: '/alerts' },
    'Alerts',
  );
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  expect(listener).toHaveBeenCalledWith('/alerts');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('No network'))],
])('the background task reports %s to the system', async (expected, runTask) => {
  await scheduleBackgroundTask('check-inbox', runTask);
  const [, executeTask] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith('check-inbox', { minimumInterval: 60 });
  expect(await executeTask()).toBe(expected);
});
