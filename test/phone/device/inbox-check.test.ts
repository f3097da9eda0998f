import { notificationsApi } from '@app/core/api/notifications.ts';
import { checkInbox, checkInboxInBackground } from '@app/phone/features/device/inbox-check.ts';
import { sendNotification } from '@app/server/features/notifications/service.ts';
import { expect, test } from 'vitest';
import { setUpEnvironment } from '../../support/environment.ts';
import { startSignedInServices } from '../../support/phone-services.ts';

const environment = setUpEnvironment();

async function startWithInboxEntry() {
  const app = await startSignedInServices(environment);
  await sendNotification(environment.context, app.borrower.userId, {
    template: 'profile:notifications.identityUnlocked',
    subject: { kind: 'profile' },
  });
  return app;
}

test('a new entry is shown with its title and route, without its details', async () => {
  const { device, ports } = await startWithInboxEntry();
  await checkInboxInBackground(ports);
  expect(device.state.shownNotifications).toMatchObject([
    {
      title: 'You can now correct your profile',
      body: 'Open Saaf Credit to see the details.',
      path: '/profile',
    },
  ]);
});

test('an entry is shown once, across a restart too', async () => {
  const { device, ports } = await startWithInboxEntry();
  await checkInbox(ports);
  await checkInbox(device.createPorts());
  expect(device.state.shownNotifications).toHaveLength(1);
});

test('an entry that was read in the app is not shown', async () => {
  const { borrower, device, ports } = await startWithInboxEntry();
  await borrower.call(notificationsApi.markNotificationsRead, { body: { fromId: 1, toId: 1000 } });
  await checkInbox(ports);
  expect(device.state.shownNotifications).toEqual([]);
});

test('without permission, a new entry only refreshes the screens', async () => {
  const { device, ports, queryClient } = await startWithInboxEntry();
  device.state.notificationPermission = 'denied';
  queryClient.setQueryData(['home'], { unreadCount: 0 });
  await checkInbox(ports);
  expect(device.state.shownNotifications).toEqual([]);
  expect(queryClient.getQueryState(['home'])?.isInvalidated).toBe(true);
});

test('without permission, the background task makes no request', async () => {
  const { device, gateway, ports } = await startWithInboxEntry();
  device.state.notificationPermission = 'denied';
  await checkInboxInBackground(ports);
  expect(gateway.requests).toEqual([]);
});
