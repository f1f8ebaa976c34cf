import { createStore } from 'zustand';
import type { Account, TokenPair } from './apiTypes';
import { createStoredValue, logStorageFailure } from './storage';

export interface Session extends TokenPair {
  account: Account;
}

/** 'expired' and 'suspended' are the server's decisions; 'signedOut' is the user's. */
export type SessionEndReason = 'signedOut' | 'expired' | 'suspended';

interface SessionState {
  /** Null for a guest. */
  session: Session | null;
  /** Why the previous session ended. Null while signed in, and after a restart. */
  endReason: SessionEndReason | null;
}

export const SESSION_STORAGE_KEY = 'matjjang.session';

const storedSession = createStoredValue<Session>(SESSION_STORAGE_KEY, 1);

export const sessionStore = createStore<SessionState>(() => ({ session: null, endReason: null }));

export function getSession(): Session | null {
  return sessionStore.getState().session;
}

export function getUserId(): string | null {
  return getSession()?.account.id ?? null;
}

export async function restoreSession(): Promise<void> {
  const session = await storedSession.read().catch(logStorageFailure);
  sessionStore.setState({ session, endReason: null });
}

export async function saveSession(session: Session): Promise<void> {
  sessionStore.setState({ session, endReason: null });
  await storedSession.write(session).catch(logStorageFailure);
}

/** Does nothing unless `account` belongs to the signed-in user. */
export async function saveAccount(account: Account): Promise<void> {
  const session = getSession();
  if (session?.account.id === account.id) {
    await saveSession({ ...session, account });
  }
}

export async function endSession(endReason: SessionEndReason): Promise<void> {
  sessionStore.setState({ session: null, endReason });
  await storedSession.remove().catch(logStorageFailure);
}
