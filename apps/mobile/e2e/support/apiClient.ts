import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../src/services/api.gen';
import { API_URL } from './environment';

export type ApiClient = Client<paths>;

/** Throws an error that names the request unless the status of `response` is 2xx. */
export async function assertSuccess(method: string, response: Response): Promise<void> {
  if (!response.ok) {
    throw new Error(`${method} ${response.url}: ${response.status} ${await response.text()}`);
  }
}

/** Returns a client, typed from openapi.yaml, whose calls reject on any status but 2xx. */
export function createApiClient(accessToken?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: API_URL,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  client.use({ onResponse: ({ request, response }) => assertSuccess(request.method, response) });
  return client;
}
