import './adapters/polyfills.ts';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { scheduleBackgroundTask } from './adapters/background-task.ts';
import { createDevicePorts } from './adapters/device-ports.ts';
import { checkInboxInBackground } from './features/device/inbox-check.ts';
import { Root } from './root.tsx';

const ports = createDevicePorts();

void preventAutoHideAsync();
void scheduleBackgroundTask('check-inbox', () => checkInboxInBackground(ports));
registerRootComponent(() => <Root ports={ports} />);
