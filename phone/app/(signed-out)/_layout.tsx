export { StackLayout as default } from '../../features/device/stack-layout.tsx';

export const unstable_settings = { anchor: 'welcome' };
