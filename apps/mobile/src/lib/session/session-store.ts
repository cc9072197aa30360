import AsyncStorage from "@react-native-async-storage/async-storage";
import type { LoginDto } from "@roundbook/backend/auth/dto/login.dto";
import type { SessionDto } from "@roundbook/backend/auth/dto/session.dto";
import type { ApiError } from "../api/api-error";
import { setCredentials } from "../api/client";
import { authApi } from "../api/resources/auth";
import { JsonStorage } from "../offline/json-storage";
import { deleteToken, readToken, saveToken } from "../platform/token-storage";
import { Store } from "../store";
import { type Account, openAccount } from "./account";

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
    if (!findAccount(token)) return;
    void (error.isSetupRequired ? refreshSession() : endSession(error.message));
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
  await Promise.all([account?.close(), deleteToken(), sessionStorage.removeAllValues()]);
}

/** Opens the stored session without waiting for the server, so the app starts with no signal. */
export async function restoreSession(): Promise<void> {
  const [token, session] = await Promise.all([readToken(), sessionStorage.readValue(STORAGE_KEY)]);
  if (token && session) await startSession(token, session);
  else sessionStore.setValue({ isRestored: true });
}

/** Picks up a changed role, name or company setting. Does nothing while the server is unreachable. */
export async function refreshSession(): Promise<void> {
  const token = sessionStore.getValue().account?.credentials.token ?? "";
  const session = await authApi.getSession().catch(() => undefined);
  const account = findAccount(token);
  if (!session || !account || JSON.stringify(session) === JSON.stringify(account.session)) return;
  sessionStore.setValue({ isRestored: true, account: { ...account, session } });
  await sessionStorage.saveValue(STORAGE_KEY, session);
}

export async function signIn(login: LoginDto): Promise<void> {
  const { token, ...session } = await authApi.signIn(login);
  await loginStorage.saveValue(STORAGE_KEY, {
    companyCode: login.companyCode,
    account: login.account,
  });
  await sessionStorage.saveValue(STORAGE_KEY, session);
  await saveToken(token);
  await startSession(token, session);
}

export async function signOut(): Promise<void> {
  // Without signal the server cannot be told; the token is deleted here and expires there.
  const serverSignOut = authApi.signOut().catch(() => undefined);
  await Promise.all([serverSignOut, endSession()]);
}

export function readRememberedLogin(): Promise<RememberedLogin | undefined> {
  return loginStorage.readValue(STORAGE_KEY);
}
