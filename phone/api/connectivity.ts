import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import type { Ports } from '../ports.ts';
import { READ_TIMEOUT_MS } from './http.ts';

const PROBE_INTERVAL_MS = 3000;

/**
 * The app is online while the API answers. A request without a reply or a lost network marks it
 * offline, and it then probes the API until a reply arrives.
 */
export function watchConnectivity({ apiUrl, subscribeToNetwork }: Ports): void {
  onlineManager.setEventListener((setOnline) => {
    function probeApi(): void {
      if (onlineManager.isOnline() || !focusManager.isFocused()) return;
      axios
        .get('/health/ready', { baseURL: apiUrl, timeout: READ_TIMEOUT_MS })
        .then(() => setOnline(true), noop);
    }

    const probeTimer = setInterval(probeApi, PROBE_INTERVAL_MS);
    const unsubscribe = subscribeToNetwork((isConnected) => {
      if (isConnected) probeApi();
      // Android cuts a background app off, which must not show as offline on its return.
      else if (focusManager.isFocused()) setOnline(false);
    });
    return () => {
      clearInterval(probeTimer);
      unsubscribe();
    };
  });
}

/** Stops polling in the background and refetches on return. */
export function watchAppFocus(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
    });
    return () => subscription.remove();
  });
}
