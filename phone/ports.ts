// What the app needs from the device. An entry point hands the implementations to Root.
import type { FileDownload } from '@app/core/api/endpoint.ts';
import type { default as SvgChart, SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { createContext, use, type ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: string[]): Promise<Row[]>;
}

export interface Biometrics {
  /** True when the device has a fingerprint, a face or a passcode enrolled. */
  isEnrolled: () => Promise<boolean>;
  /** Falls back to the device passcode. Resolves to false when it fails or is cancelled. */
  authenticate: (prompt: { message: string; cancelLabel: string }) => Promise<boolean>;
}

/** After `denied`, only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a press opens. */
  path: string;
}

export interface LocalNotifications {
  getPermission: () => Promise<NotificationPermission>;
  /** `channelName` labels the app's notifications in Android's settings. */
  requestPermission: (channelName: string) => Promise<NotificationPermission>;
  show: (notification: LocalNotification, channelName: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Also reports the press that launched the app. */
  subscribeToPresses: (listener: (path: string) => void) => Unsubscribe;
}

export interface PickedFile {
  uri: string;
  sizeBytes: number;
}

export interface UploadRequest {
  url: string;
  method: 'POST' | 'PUT' | 'PATCH';
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface DocumentViewProps {
  html: string;
  accessibilityLabel: string;
}

export interface Ports {
  apiUrl: string;
  /** Replies that another version cached are discarded. */
  appVersion: string;
  deviceName: string;
  /** ISO 639 codes, in the user's order of preference. */
  deviceLanguages: string[];
  secureStorage: KeyValueStorage;
  openDatabase: () => Promise<Database>;
  biometrics: Biometrics;
  notifications: LocalNotifications;
  /** Reports the current state, then each change. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Resolves to null when the user cancels. Rejects when the system refuses access. */
  pickFile: (contentTypes: readonly string[]) => Promise<PickedFile | null>;
  /** Sends the file as the raw request body. Screens use `useApi().upload`. */
  uploadFile: (
    file: PickedFile,
    request: UploadRequest,
  ) => Promise<{ status: number; body: string }>;
  /** Opens the share sheet, from which the user saves or sends the file. */
  shareFile: (file: FileDownload) => Promise<void>;
  /** Deletes the copies that `pickFile` and `shareFile` made. */
  deleteTemporaryFiles: () => void;
  /** Hides the app's content in the app switcher. */
  setScreenHidden: (isHidden: boolean) => Promise<void>;
  /** Fills its parent with untrusted HTML: no script, navigation, storage or network access. */
  DocumentView: ComponentType<DocumentViewProps>;
  chart: { SvgChart: typeof SvgChart; SVGRenderer: typeof SVGRenderer };
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (ports === null) throw new Error('usePorts was called outside PortsContext');
  return ports;
}
