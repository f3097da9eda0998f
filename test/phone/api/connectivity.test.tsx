import { watchConnectivity } from '@app/phone/api/connectivity.ts';
import { focusManager, onlineManager } from '@tanstack/react-query';

afterEach(() => onlineManager.setEventListener(() => undefined));

test.each([
  { isFocused: true, isOnline: false },
  { isFocused: false, isOnline: true },
])(
  'a lost network with isFocused $isFocused leaves isOnline $isOnline',
  ({ isFocused, isOnline }) => {
    const subscribeToNetwork = jest.fn(() => () => undefined);
    onlineManager.setOnline(true);
    focusManager.setFocused(isFocused);
    watchConnectivity({ subscribeToNetwork });

    const [reportConnection] = subscribeToNetwork.mock.lastCall;
    reportConnection(false);

    expect(onlineManager.isOnline()).toBe(isOnline);
  },
);
