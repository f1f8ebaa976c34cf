import { randomUUID } from 'node:crypto';
import type { Account, AccountUpdate, TokenPair } from '../../src/services/apiTypes';
import { createApiClient, type ApiClient } from './apiClient';
import { getSignInCode } from './devServer';

export interface TestUser extends TokenPair {
  account: Account;
  /** Sends this user's access token. */
  api: ApiClient;
}

export function createUniqueEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

/** Signs in as `email`, accepts the community rules and applies `update` to the account. */
export async function signIn(email: string, update: AccountUpdate = {}): Promise<TestUser> {
  const guestApi = createApiClient();
  await guestApi.POST('/auth/request-code', { body: { email } });
  const code = await getSignInCode(email);
  const { data: tokens } = await guestApi.POST('/auth/verify', { body: { email, code } });

  const api = createApiClient(tokens.accessToken);
  const { data: account } = await api.PATCH('/me', { body: { hasAcceptedRules: true, ...update } });
  return { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken, account, api };
}

export function createUser(update: AccountUpdate = {}): Promise<TestUser> {
  return signIn(createUniqueEmail(), update);
}
