export { StackLayout as default } from '../../features/device/stack-layout.tsx';

// Puts the tabs under a deep-linked screen, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
