import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Ports } from '../ports.ts';
import { biometrics } from './biometrics.ts';
import { openDatabase } from './database.ts';
import { DocumentView } from './document-view.tsx';
import { pickFile } from './file-picker.ts';
import { deleteTemporaryFiles, shareFile, uploadFile } from './files.ts';
import { getDeviceLanguages } from './languages.ts';
import { subscribeToNetwork } from './network.ts';
import { notifications } from './notifications.ts';
import { setScreenHidden } from './screen-privacy.ts';
import { secureStorage } from './secure-storage.ts';

export function createDevicePorts(): Ports {
  return {
    apiUrl: z.url('EXPO_PUBLIC_API_URL must be a URL').parse(process.env.EXPO_PUBLIC_API_URL),
    appVersion: String(Constants.expoConfig?.version),
    // The model and not the name that the owner gave the phone, which is often their own.
    deviceName: modelName ?? Platform.OS,
    deviceLanguages: getDeviceLanguages(),
    secureStorage,
    openDatabase,
    biometrics,
    notifications,
    subscribeToNetwork,
    pickFile,
    uploadFile,
    shareFile,
    deleteTemporaryFiles,
    setScreenHidden,
    DocumentView,
    chart: { SvgChart, SVGRenderer },
  };
}
