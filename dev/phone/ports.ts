import { pickFile } from '@app/phone/adapters/file-picker.ts';
import { getDeviceLanguages } from '@app/phone/adapters/languages.ts';
import { subscribeToNetwork } from '@app/phone/adapters/network.ts';
import type { Ports } from '@app/phone/ports.ts';
import { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';
import { openDatabaseAsync } from 'expo-sqlite';
import { DocumentView } from './document-view.tsx';
import { shareFile, uploadFile } from './files.ts';
import { createBrowserNotifications } from './notifications.ts';

/** The real adapters where they work in a browser, and stand-ins for the rest. */
export const browserPorts: Ports = {
  // An export has no address built in: the tests serve it and the API from one origin.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? location.origin,
  appVersion: 'browser',
  deviceName: 'Browser',
  deviceLanguages: getDeviceLanguages(),
  secureStorage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  openDatabase: () => openDatabaseAsync('cache.db'),
  biometrics: {
    isEnrolled: () => Promise.resolve(true),
    authenticate: ({ message }) =>
      Promise.resolve(confirm(`${message}\n\nOK stands in for a matching fingerprint.`)),
  },
  notifications: createBrowserNotifications(),
  subscribeToNetwork,
  pickFile,
  uploadFile,
  shareFile,
  deleteTemporaryFiles: () => undefined,
  setScreenHidden: () => Promise.resolve(),
  DocumentView,
  chart: { SvgChart, SVGRenderer },
};
