import { mockServer } from '../../test/mockServer';
import { api } from './api';
import { httpClient } from './httpClient';

it('substitutes and encodes path parameters', async () => {
  mockServer.onAny().reply(200, {});

  await api.get('/restaurants/{id}', { path: { id: 'a/b' } });

  expect(mockServer.history.get[0].url).toBe('/restaurants/a%2Fb');
});

it('joins bbox with commas and omits undefined parameters', async () => {
  mockServer.onAny().reply(200, {});

  await api.get('/map', { query: { bbox: [126.9, 37.5, 127, 37.6], category: undefined } });

  expect(httpClient.getUri(mockServer.history.get[0])).toMatch(/\/map\?bbox=126.9,37.5,127,37.6$/);
});

it('times out a request after 10 s', async () => {
  mockServer.onAny().reply(200, {});

  await api.get('/dishes');

  expect(mockServer.history.get[0].timeout).toBe(10_000);
});

it('rejects with the code and status of an error body', async () => {
  mockServer.onAny().reply(404, { code: 'restaurant_not_found', message: 'no such id' });

  await expect(api.get('/dishes')).rejects.toMatchObject({
    code: 'restaurant_not_found',
    status: 404,
  });
});

it.each([
  [413, 'body_too_large'],
  [500, 'internal_error'],
  [502, 'network_failure'],
])('maps a %i without an error body to %s', async (status, code) => {
  mockServer.onAny().reply(status, '<html>proxy error</html>');

  await expect(api.get('/dishes')).rejects.toMatchObject({ code });
});

it.each(['timeout', 'networkError'] as const)('maps a %s to network_failure', async (failure) => {
  mockServer.onAny()[failure]();

  await expect(api.get('/dishes')).rejects.toMatchObject({ code: 'network_failure', status: null });
});
