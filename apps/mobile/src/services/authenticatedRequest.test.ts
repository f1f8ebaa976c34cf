import { waitFor } from '@testing-library/react-native';
import { createAccount, storeSession } from '../../test/accounts';
import { createDeferred } from '../../test/deferred';
import { mockServer } from '../../test/mockServer';
import { api } from './api';
import { endSession, getSession, restoreSession, saveSession, sessionStore } from './session';

const NEW_TOKENS = { accessToken: 'new-access-token', refreshToken: 'new-refresh-token' };
const UNAUTHENTICATED = { code: 'unauthenticated', message: 'token has expired' };

const countRefreshes = () => mockServer.history.post.length;

beforeEach(async () => {
  await storeSession(createAccount());
  mockServer
    .onGet('/visits')
    .reply(({ headers }) =>
      headers?.Authorization === `Bearer ${NEW_TOKENS.accessToken}`
        ? [200, { visits: [] }]
        : [401, UNAUTHENTICATED],
    );
});

it('refreshes once for 20 parallel 401s and retries each request', async () => {
  mockServer.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const actual = await Promise.all(Array.from({ length: 20 }, () => api.get('/visits')));

  expect(actual).toEqual(Array(20).fill({ visits: [] }));
  expect(countRefreshes()).toBe(1);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  const lateResponse = createDeferred<[number, unknown]>();
  mockServer.onGet('/favourites').replyOnce(() => lateResponse.promise);
  mockServer.onGet('/favourites').replyOnce(200, { restaurants: [] });
  mockServer.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const lateRequest = api.get('/favourites');
  await api.get('/visits');
  lateResponse.resolve([401, UNAUTHENTICATED]);

  await expect(lateRequest).resolves.toEqual({ restaurants: [] });
  expect(countRefreshes()).toBe(1);
});

it('stores the refreshed tokens', async () => {
  mockServer.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await api.get('/visits');
  await restoreSession();

  expect(getSession()).toMatchObject(NEW_TOKENS);
});

it('retries only once when the refreshed token is also rejected', async () => {
  mockServer.onPost('/auth/refresh').reply(200, { ...NEW_TOKENS, accessToken: 'rejected' });

  await expect(api.get('/visits')).rejects.toMatchObject({ status: 401 });
  expect(mockServer.history.get).toHaveLength(2);
});

it('ends the session when the refresh token is rejected', async () => {
  mockServer.onPost('/auth/refresh').reply(401, UNAUTHENTICATED);

  await expect(api.get('/visits')).rejects.toMatchObject({ status: 401 });
  expect(sessionStore.getState()).toMatchObject({ session: null, endReason: 'expired' });
});

it('ends the session when the account is suspended', async () => {
  mockServer.onGet('/me').reply(403, { code: 'account_suspended', message: 'suspended' });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'account_suspended' });
  expect(sessionStore.getState()).toMatchObject({ session: null, endReason: 'suspended' });
});

it('keeps the session when the refresh fails for network reasons', async () => {
  mockServer.onPost('/auth/refresh').networkError();

  await expect(api.get('/visits')).rejects.toMatchObject({ code: 'network_failure' });
  expect(getSession()).not.toBeNull();
});

it.each([429, 500])(
  'keeps the session and reports a 5xx when the refresh returns %i',
  async (status) => {
    mockServer.onPost('/auth/refresh').reply(status);

    const error = await api.get('/visits').catch((reason) => reason);

    expect(error.status).toBeGreaterThanOrEqual(500);
    expect(getSession()).not.toBeNull();
  },
);

it('does not retry as another user who signs in during the refresh', async () => {
  const refreshResponse = createDeferred<[number, unknown]>();
  mockServer.onPost('/auth/refresh').reply(() => refreshResponse.promise);
  const otherSession = {
    accessToken: 'a',
    refreshToken: 'r',
    account: createAccount({ id: 'other' }),
  };

  const request = api.get('/visits');
  await waitFor(() => expect(countRefreshes()).toBe(1));
  await saveSession(otherSession);
  refreshResponse.resolve([200, NEW_TOKENS]);

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(mockServer.history.get).toHaveLength(1);
  expect(getSession()).toEqual(otherSession);
});

it('sends no token and attempts no refresh for a guest', async () => {
  await endSession('signedOut');

  await expect(api.get('/visits')).rejects.toMatchObject({ status: 401 });
  expect(mockServer.history.get[0].headers?.Authorization).toBeUndefined();
  expect(countRefreshes()).toBe(0);
});
