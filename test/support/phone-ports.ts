import { DatabaseSync } from 'node:sqlite';
import type { LocalNotification, NotificationPermission, Ports } from '@app/phone/ports.ts';

/** A phone in memory. `state` outlives the ports, so `createPorts` again is an app restart. */
export function createTestDevice(apiUrl: string) {
  const state = {
    database: new DatabaseSync(':memory:'),
    secureItems: new Map<string, string>(),
    notificationPermission: 'granted' as NotificationPermission,
    shownNotifications: [] as LocalNotification[],
    pressNotification: undefined as ((path: string) => void) | undefined,
    isScreenHidden: false,
  };

  function createPorts(overrides: Partial<Ports> = {}) {
    const ports: Partial<Ports> = {
      apiUrl,
      appVersion: '1.0.0',
      deviceName: 'Test phone',
      deviceLanguages: ['en'],
      secureStorage: {
        getItem: async (key) => state.secureItems.get(key) ?? null,
        setItem: async (key, value) => void state.secureItems.set(key, value),
        removeItem: async (key) => void state.secureItems.delete(key),
      },
      openDatabase: async () => ({
        execAsync: async (sql) => state.database.exec(sql),
        runAsync: async (sql, params) => state.database.prepare(sql).run(...params),
        getAllAsync: async (sql, params) => state.database.prepare(sql).all(...params) as never,
      }),
      biometrics: { isEnrolled: async () => true, authenticate: async () => true },
      notifications: {
        getPermission: async () => state.notificationPermission,
        requestPermission: async () => state.notificationPermission,
        show: async (notification) => void state.shownNotifications.push(notification),
        dismissAll: async () => void state.shownNotifications.splice(0),
        subscribeToPresses(listener) {
          state.pressNotification = listener;
          return () => (state.pressNotification = undefined);
        },
      },
      subscribeToNetwork: () => () => undefined,
      deleteTemporaryFiles: () => undefined,
      setScreenHidden: async (isHidden) => void (state.isScreenHidden = isHidden),
    };
    return { ...ports, ...overrides } as Ports;
  }

  function dumpTable(table: 'stored_values' | 'query_cache') {
    return JSON.stringify(state.database.prepare(`select * from ${table}`).all());
  }

  return { state, createPorts, dumpTable };
}
