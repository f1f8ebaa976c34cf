import type { Page } from '@playwright/test';
import { API_URL } from './environment';

const API_PATTERN = `${API_URL}/**`;

/** Unlike `context.setOffline`, this still lets a reload fetch the app, as a phone has it installed. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
}

export async function reconnectServer(page: Page): Promise<void> {
  await page.unroute(API_PATTERN);
}
