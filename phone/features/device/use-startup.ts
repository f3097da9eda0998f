import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { watchAppFocus, watchConnectivity } from '../../api/connectivity.ts';
import { createI18n } from '../../api/i18n.ts';
import { getServices, type Services } from '../../api/services.ts';
import type { Ports } from '../../ports.ts';
import { FONT_ASSETS } from '../../ui/index.ts';

interface Startup {
  i18n: I18n;
  /** Null when the device's storage could not be opened. */
  services: Services | null;
}

async function startApp(ports: Ports): Promise<Startup> {
  try {
    watchConnectivity(ports);
    watchAppFocus();
    ports.deleteTemporaryFiles();
    const services = await getServices(ports);
    return { i18n: services.i18n, services };
  } catch (error) {
    console.error('Startup failed', error);
    return { i18n: await createI18n(ports.deviceLanguages), services: null };
  }
}

/** `startup` is null, and the splash screen stays, until the fonts and the saved state load. */
export function useStartup(ports: Ports): { startup: Startup | null; retry: () => void } {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [startup, setStartup] = useState<Startup | null>(null);
  const isSettled = startup !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void startApp(ports).then(setStartup);
  }, [ports]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  return {
    startup: isSettled ? startup : null,
    retry: () => void startApp(ports).then(setStartup),
  };
}
