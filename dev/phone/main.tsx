import '@expo/metro-runtime';
import type { SignedIn } from '@app/core/api/sign-in.ts';
import { getServices } from '@app/phone/api/services.ts';
import { Root } from '@app/phone/root.tsx';
import { registerRootComponent } from 'expo';
import { browserPorts } from './ports.ts';

/** A browser test puts a sign-in reply under this key of localStorage to skip the sign-in screens. */
const SEEDED_SIGN_IN_KEY = 'seededSignIn';

const SECOND_TAB_DELAY_MS = 1000;

/** Only one tab can open the SQLite file. This tab holds the lock until it closes. */
async function acquireDatabaseLock(): Promise<void> {
  const message = document.createElement('p');
  message.textContent = 'Saaf Credit is open in another tab. Close that tab to continue here.';
  const messageTimer = setTimeout(() => document.body.prepend(message), SECOND_TAB_DELAY_MS);
  await new Promise<void>((onAcquired) => {
    void navigator.locks.request('database', () => new Promise(() => onAcquired()));
  });
  clearTimeout(messageTimer);
  message.remove();
}

function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}

async function startApp(): Promise<void> {
  await acquireDatabaseLock();
  const { i18n, session } = await getServices(browserPorts);
  setPageLanguage(i18n.language);
  i18n.on('languageChanged', setPageLanguage);

  const seededSignIn = localStorage.getItem(SEEDED_SIGN_IN_KEY);
  if (seededSignIn !== null) await session.start(JSON.parse(seededSignIn) as SignedIn);
  // Removed last, so that a reload during session.start still finds it.
  localStorage.removeItem(SEEDED_SIGN_IN_KEY);

  registerRootComponent(() => <Root ports={browserPorts} />);
}

void startApp();
