import type { Locator, Page } from '@playwright/test';
import { API_URL } from './environment';

/** Has 40 characters. */
export const LONG_RESTAURANT_NAME = 'Original Grandmother Kalguksu Main Store';

export function locateButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Holds each request to `path` until the returned function is called, then answers it with 500. */
export async function holdRequests(page: Page, path: string): Promise<() => void> {
  let failRequests = () => {};
  const released = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}${path}`, async (route) => {
    await released;
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
  });
  return failRequests;
}
