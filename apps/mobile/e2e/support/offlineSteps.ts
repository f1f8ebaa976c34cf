import { expect, type Locator, type Page } from '@playwright/test';
import type { RestaurantDetail } from '../../src/services/apiTypes';
import type { QueuedMutation } from '../../src/services/queuedMutation';
import { createApiClient } from './apiClient';
import { answerPairs, chooseVisitAction } from './rankingFlow';
import { listRankedVisits } from './restaurants';
import type { TestUser } from './users';

export function locateOfflineBanner(page: Page): Locator {
  return page.getByRole('status').filter({ hasText: 'Offline' });
}

/** Opens My Ranking and waits until the visits are in storage. */
export async function openCachedRanking(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expect(page.getByRole('button', { name: /^Actions for / }).first()).toBeVisible();
  await waitForPersistedText(page, '"queryKey":["visits"]');
}

/** Waits for the throttled write of the offline cache to include `text`. */
export async function waitForPersistedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) => localStorage.getItem('matjjang.cache.0')?.includes(expected),
    text,
  );
}

/** Starts and ends on My Ranking. `preferredNames` decides each pair, best first. */
export async function recompare(page: Page, name: string, preferredNames: string[]): Promise<void> {
  await chooseVisitAction(page, name, 'Re-compare');
  await answerPairs(page, name, preferredNames);
  await page.getByRole('button', { name: 'See My Ranking' }).click();
}

export function listQueuedMutations(page: Page, user: TestUser): Promise<QueuedMutation[]> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? 'null')?.data.pending ?? [],
    `matjjang.queue.${user.account.id}`,
  );
}

export async function waitForEmptyQueue(page: Page, user: TestUser): Promise<void> {
  await expect.poll(() => listQueuedMutations(page, user), { timeout: 30_000 }).toEqual([]);
}

/** Returns an array that receives the id of each mutation that the server accepts from now on. */
export function recordAcceptedMutationIds(page: Page): string[] {
  const ids: string[] = [];
  page.on('response', (response) => {
    if (response.ok() && /\/(comparisons|position)$/.test(response.url())) {
      const body = response.request().postDataJSON();
      ids.push(body.id ?? body.mutationId);
    }
  });
  return ids;
}

export async function getRestaurant({ id }: { id: string }): Promise<RestaurantDetail> {
  return (await createApiClient().GET('/restaurants/{id}', { params: { path: { id } } })).data;
}

export async function listRankedNames(user: TestUser): Promise<string[]> {
  return (await listRankedVisits(user)).map((visit) => visit.restaurant.name);
}
