export { SignedInLayout as default } from '../../features/device/signed-in-layout.tsx';

// Puts the tabs under a deep-linked screen, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
