import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';
import { z } from 'zod';
import { useStoredValue } from '../../api/use-stored-value.ts';
import { usePorts } from '../../ports.ts';

const lockSettingSchema = z.boolean();

export function useLockSetting(): [
  isEnabled: boolean,
  save: (isEnabled: boolean) => Promise<void>,
] {
  return useStoredValue('isAppLockEnabled', lockSettingSchema, false);
}

/** Returns a function that shows the system's prompt and resolves to whether it was passed. */
export function useAuthenticate(): () => Promise<boolean> {
  const { biometrics } = usePorts();
  const { t } = useTranslation('device');
  return () =>
    biometrics.authenticate({ message: t('lock.prompt'), cancelLabel: t('lock.cancel') });
}

/** Locks on start and in the background, and prompts once on each return. */
export function useAppLock(): { isLocked: boolean; unlockApp: () => Promise<void> } {
  const [isEnabled] = useLockSetting();
  const authenticate = useAuthenticate();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const promptState = useRef<'due' | 'open' | 'closed'>(isEnabled ? 'due' : 'closed');
  if (isLocked && !isEnabled) setIsLocked(false);

  async function unlockApp(): Promise<void> {
    if (promptState.current === 'open') return;
    promptState.current = 'open';
    try {
      if (await authenticate()) setIsLocked(false);
    } finally {
      promptState.current = 'closed';
    }
  }

  const handleAppState = useEffectEvent((state: AppStateStatus) => {
    // Android's passcode screen is another activity, so the prompt itself backgrounds the app.
    if (state === 'background' && promptState.current !== 'open') {
      promptState.current = 'due';
      Keyboard.dismiss();
      setIsLocked(true);
    }
    if (state === 'active' && promptState.current === 'due') void unlockApp();
  });

  const promptOnStart = useEffectEvent(() => {
    if (promptState.current === 'due' && AppState.currentState === 'active') void unlockApp();
  });

  useEffect(() => {
    if (!isEnabled) return;
    promptOnStart();
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [isEnabled]);

  return { isLocked, unlockApp };
}
