import AsyncStorage from "@react-native-async-storage/async-storage";
import type { LoginDto } from "@roundbook/backend/auth/dto/login.dto";
import type { SessionDto } from "@roundbook/backend/auth/dto/session.dto";
import type { ApiError } from "../api/api-error";
import { setCredentials } from "../api/client";
import { authApi } from "../api/resources/auth";
import { JsonStorage } from "../offline/json-storage";
import { deleteToken, readToken, saveToken, subscribeToToken } from "../platform/token-storage";
import { Store } from "../store";
import { type Account, openAccount } from "./account";
import { findSetupStep, type SetupStep } from "./setup-steps";

export type SessionState = {
  isRestored: boolean;
  account?: Account;
  /** Why the server ended the last session. */
  signOutReason?: string;
};

export type RememberedLogin = Pick<LoginDto, "companyCode" | "account">;

export const sessionStore = new Store<SessionState>({ isRestored: false });

const sessionStorage = new JsonStorage<SessionDto>(AsyncStorage, "session");
const loginStorage = new JsonStorage<RememberedLogin>(AsyncStorage, "login");
const STORAGE_KEY = "current";

function findAccount(token: string): Account | undefined {
  const { account } = sessionStore.getValue();
  return account?.credentials.token === token ? account : undefined;
}

async function startSession(token: string, session: SessionDto): Promise<void> {
  const onAccessError = (error: ApiError): void => {
    // A late answer to an earlier user's request must not end the current session.
    const currentAccount = findAccount(token);
    if (!currentAccount) return;
    if (!error.isSetupRequired) void endSession(error.message);
    // A refresh during a step could close it while its recovery codes are still on screen.
    else if (!findSetupStep(currentAccount.session)) void refreshSession();
  };
  const account = await openAccount(session, { token, onAccessError });
  setCredentials(account.credentials);
  sessionStore.setValue({ isRestored: true, account });
  void account.outbox.flushItems();
}

async function endSession(signOutReason?: string): Promise<void> {
  const { account } = sessionStore.getValue();
  setCredentials(undefined);
  sessionStore.setValue({ isRestored: true, signOutReason });
  if (account) await Promise.all([account.close(), deleteStoredSession(account.credentials.token)]);
}

async function saveStoredSession(token: string, session: SessionDto): Promise<void> {
  // In this order, an interruption never pairs one user's token with another user's queue.
  await deleteToken();
  await sessionStorage.saveValue(STORAGE_KEY, session);
  await saveToken(token);
}

async function updateStoredSession(token: string, session: SessionDto): Promise<void> {
  if ((await readToken()) === token) await sessionStorage.saveValue(STORAGE_KEY, session);
}

async function deleteStoredSession(token: string): Promise<void> {
  // Another browser tab may have stored a newer session meanwhile.
  if ((await readToken()) !== token) return;
  await Promise.all([deleteToken(), sessionStorage.removeAllValues()]);
}

async function updateSession(account: Account, session: SessionDto): Promise<void> {
  sessionStore.setValue({ isRestored: true, account: { ...account, session } });
  // A new role or time zone changes every list, and a finished step unblocks the queue.
  void account.queryClient.invalidateQueries();
  void account.outbox.flushItems();
  // On a full device the stored copy stays old, and the next start refreshes it.
  await updateStoredSession(account.credentials.token, session).catch(() => undefined);
}

/** Opens the stored session without waiting for the server, so the app starts with no signal. */
export async function restoreSession(): Promise<void> {
  const [token, session] = await Promise.all([
    // An entry that cannot be read leads to Sign-in, not to an endless splash screen.
    readToken().catch(() => null),
    sessionStorage.readValue(STORAGE_KEY).catch(() => undefined),
  ]);
  if (token && session) await startSession(token, session);
  else sessionStore.setValue({ isRestored: true });
}

/** Keeps every browser tab on the same user. Call once, when the app starts. */
export function followOtherTabs(): void {
  let latestSwitch = Promise.resolve();
  subscribeToToken(() => {
    latestSwitch = latestSwitch.then(async () => {
      const { account } = sessionStore.getValue();
      if ((await readToken()) === (account?.credentials.token ?? null)) return;
      await endSession();
      await restoreSession();
    });
  });
}

/** Picks up a changed role, name or company setting. Does nothing while the server is unreachable. */
export async function refreshSession(): Promise<void> {
  const token = sessionStore.getValue().account?.credentials.token;
  if (!token) return;
  const session = await authApi.getSession().catch(() => undefined);
  const account = findAccount(token);
  if (!session || !account || JSON.stringify(session) === JSON.stringify(account.session)) return;
  await updateSession(account, session);
}

/** Call once the server has accepted the step. */
export async function finishSetupStep(step: SetupStep): Promise<void> {
  const { account } = sessionStore.getValue();
  if (!account) return;
  const { session } = account;
  await updateSession(account, { ...session, user: { ...session.user, [step]: false } });
}

export async function signIn(login: LoginDto): Promise<void> {
  const { token, ...session } = await authApi.signIn(login);
  const { companyCode, account } = login;
  // On a full device the session lasts until the app closes, which is enough to send the queue.
  await Promise.allSettled([
    saveStoredSession(token, session),
    loginStorage.saveValue(STORAGE_KEY, { companyCode, account }),
  ]);
  await startSession(token, session);
}

export async function signOut(): Promise<void> {
  // Not awaited: if the server never gets it, the token is still deleted here and expires there.
  authApi.signOut().catch(() => undefined);
  await endSession();
}

export function readRememberedLogin(): Promise<RememberedLogin | undefined> {
  return loginStorage.readValue(STORAGE_KEY);
}
