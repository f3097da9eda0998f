import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createContext, use } from 'react';
import type { Ports } from '../ports.ts';
import { createApiClient, type ApiClient } from './client.ts';
import { createI18n, LANGUAGE_KEY } from './i18n.ts';
import { restoreQueryCache } from './query-cache.ts';
import { restoreSession, type Session } from './session.ts';
import { createTables, loadStoredValues, type StoredValues } from './storage.ts';

export interface Services {
  api: ApiClient;
  i18n: I18n;
  queryClient: QueryClient;
  session: Session;
  storedValues: StoredValues;
}

/** Restores the app's state from the device. It makes no request. */
async function createServices(ports: Ports): Promise<Services> {
  const database = await ports.openDatabase();
  await createTables(database);
  const storedValues = await loadStoredValues(database);
  const queryCache = await restoreQueryCache(database, ports.appVersion);
  const session = await restoreSession(ports, storedValues, queryCache);
  const chosenLanguage = storedValues.store.getState()[LANGUAGE_KEY];
  return {
    api: createApiClient(ports, session),
    i18n: await createI18n([chosenLanguage, ...ports.deviceLanguages]),
    queryClient: queryCache.queryClient,
    session,
    storedValues,
  };
}

const servicesByPorts = new WeakMap<Ports, Promise<Services>>();

/** The screens and the background task share one session, because its refresh token rotates. */
export function getServices(ports: Ports): Promise<Services> {
  const services = servicesByPorts.get(ports) ?? createServices(ports);
  servicesByPorts.set(ports, services);
  services.catch(() => servicesByPorts.delete(ports));
  return services;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}
