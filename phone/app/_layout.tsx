export { RootLayout as default } from '../features/device/root-layout.tsx';
