// The global setup of the browser tests.
export { exportBrowserApp as setup } from '@app/dev/browser/export.ts';
