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
  /** The user whose screens are open. A session that the server ends leaves them open. */
  screenOwnerId: string | null;
  /** Counts the sign-ins that replaced `screenOwnerId` with another user. */
  userChangeCount: number;
}

export const SESSION_STORAGE_KEY = 'matjjang.session';

const storedSession = createStoredValue<Session>(SESSION_STORAGE_KEY, 1);

export const sessionStore = createStore<SessionState>(() => ({
  session: null,
  endReason: null,
  screenOwnerId: null,
  userChangeCount: 0,
}));

export function getSession(): Session | null {
  return sessionStore.getState().session;
}

export function getUserId(): string | null {
  return getSession()?.account.id ?? null;
}

export async function restoreSession(): Promise<void> {
  const session = await storedSession.read().catch(logStorageFailure);
  sessionStore.setState({ session, endReason: null, screenOwnerId: session?.account.id ?? null });
}

export async function saveSession(session: Session): Promise<void> {
  const userId = session.account.id;
  sessionStore.setState(({ screenOwnerId, userChangeCount }) => ({
    session,
    endReason: null,
    screenOwnerId: userId,
    userChangeCount:
      screenOwnerId === null || screenOwnerId === userId ? userChangeCount : userChangeCount + 1,
  }));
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
  sessionStore.setState(({ screenOwnerId }) => ({
    session: null,
    endReason,
    screenOwnerId: endReason === 'signedOut' ? null : screenOwnerId,
  }));
  await storedSession.remove().catch(logStorageFailure);
}
