import type { Account, SignedIn, Tokens } from '@app/core/api/sign-in.ts';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Ports } from '../ports.ts';
import { LANGUAGE_KEY } from './i18n.ts';
import type { QueryCache } from './query-cache.ts';
import type { StoredValues } from './storage.ts';

const ACCOUNT_KEY = 'account';
const TOKENS_KEY = 'tokens';
/** Holds a signed-out session's refresh token until `revokeSignedOutSession` has used it. */
export const UNREVOKED_TOKEN_KEY = 'unrevokedRefreshToken';

interface StoredTokens extends Tokens {
  /** By the phone's clock, in epoch milliseconds. */
  receivedAt: number;
}

export interface Session {
  getAccount: () => Account | null;
  getTokens: () => StoredTokens | null;
  saveTokens: (tokens: Tokens) => Promise<void>;
  start: (signedIn: SignedIn) => Promise<void>;
  /** Ignores an account other than the signed-in one. */
  updateAccount: (account: Account) => Promise<void>;
  /** Erases all that the device holds about the borrower. Only the language stays. */
  end: () => Promise<void>;
  /** Like `end`, and queues the session's revocation on the server. It needs no network. */
  signOut: () => Promise<void>;
}

/** The tokens are in secure storage and the account is in the database. A session needs both. */
export async function restoreSession(
  { secureStorage, notifications, deleteTemporaryFiles }: Ports,
  storedValues: StoredValues,
  queryCache: QueryCache,
): Promise<Session> {
  const tokensJson = await secureStorage.getItem(TOKENS_KEY);
  let tokens = tokensJson === null ? null : (JSON.parse(tokensJson) as StoredTokens);

  function getAccount(): Account | null {
    return (storedValues.store.getState()[ACCOUNT_KEY] as Account | undefined) ?? null;
  }

  async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    const newTokens = { accessToken, refreshToken, receivedAt: Date.now() };
    // Using the access token retires the previous refresh token, so the write must come first.
    await secureStorage.setItem(TOKENS_KEY, JSON.stringify(newTokens));
    tokens = newTokens;
  }

  async function eraseCachedData(): Promise<void> {
    await queryCache.clear();
    deleteTemporaryFiles();
    await notifications.dismissAll();
  }

  async function start(signedIn: SignedIn): Promise<void> {
    await eraseCachedData();
    await saveTokens(signedIn);
    await storedValues.setValue(ACCOUNT_KEY, signedIn.account);
  }

  async function updateAccount(account: Account): Promise<void> {
    const current = getAccount();
    const isSignedInAccount = tokens !== null && current?.id === account.id;
    if (!isSignedInAccount || replaceEqualDeep(current, account) === current) return;
    // Erasing afterwards would also cancel the queries of the screen that the restriction opens.
    if (account.restriction !== null) await eraseCachedData();
    if (tokens !== null) await storedValues.setValue(ACCOUNT_KEY, account);
  }

  async function end(): Promise<void> {
    tokens = null;
    await secureStorage.removeItem(TOKENS_KEY);
    await storedValues.deleteAllExcept(LANGUAGE_KEY);
    await eraseCachedData();
  }

  async function signOut(): Promise<void> {
    try {
      if (tokens !== null) await secureStorage.setItem(UNREVOKED_TOKEN_KEY, tokens.refreshToken);
    } finally {
      await end();
    }
  }

  // Tokens alone mean a first launch, since the iOS keychain outlives an uninstall. An account
  // alone means an interrupted sign-out.
  if ((tokens === null) !== (getAccount() === null)) await signOut();

  return { getAccount, getTokens: () => tokens, saveTokens, start, updateAccount, end, signOut };
}
