import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStoredValue } from '../../api/use-stored-value.ts';
import { usePorts } from '../../ports.ts';
import { openPath } from './deep-links.ts';
import { checkInbox } from './inbox-check.ts';

const INBOX_POLL_INTERVAL_MS = 60_000;
const flagSchema = z.boolean();

/** Asks for permission once, polls the inbox while the app is open, and opens a pressed entry. */
export function useLocalNotifications(): void {
  const ports = usePorts();
  const { t } = useTranslation('device');
  const [hasAsked, saveHasAsked] = useStoredValue('hasAskedForNotifications', flagSchema, false);

  useEffect(() => {
    if (hasAsked) return;
    void saveHasAsked(true);
    void ports.notifications.requestPermission(t('phoneNotifications.channel'));
  }, [hasAsked, saveHasAsked, ports, t]);

  useEffect(() => {
    const pollTimer = setInterval(() => {
      // The next poll retries a failed one.
      if (focusManager.isFocused() && onlineManager.isOnline()) checkInbox(ports).catch(noop);
    }, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, [ports]);

  useEffect(() => ports.notifications.subscribeToPresses(openPath), [ports]);
}
