export { RootLayout as default } from '../features/device/root-layout.tsx';
export { CrashScreen as ErrorBoundary } from '../features/device/crash-screen.tsx';
