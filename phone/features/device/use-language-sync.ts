import { languageSchema } from '@app/core/api/fields.ts';
import { signInApi } from '@app/core/api/sign-in.ts';
import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../api/services.ts';
import { useIsOnline } from '../../api/use-is-online.ts';
import { UNSYNCED_LANGUAGE_KEY } from '../../api/use-language.ts';
import { useStoredValue } from '../../api/use-stored-value.ts';

const unsyncedLanguageSchema = languageSchema.nullable();

/** Sends a change of language to the server. After a failure it retries on reconnect or restart. */
export function useLanguageSync(): void {
  const { api, session } = useServices();
  const isOnline = useIsOnline();
  const [language, saveUnsynced] = useStoredValue(
    UNSYNCED_LANGUAGE_KEY,
    unsyncedLanguageSchema,
    null,
  );

  useEffect(() => {
    if (language === null || !isOnline) return;
    let isSuperseded = false;
    api
      .call(signInApi.updatePreferences, { body: { language } })
      .then(async (account) => {
        if (isSuperseded) return;
        await saveUnsynced(null);
        await session.updateAccount(account);
      })
      .catch(noop);
    return () => {
      isSuperseded = true;
    };
  }, [api, isOnline, language, saveUnsynced, session]);
}
