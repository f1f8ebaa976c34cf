import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { disconnectServer, reconnectServer } from './support/network';
import {
  getRestaurant,
  listQueuedMutations,
  listRankedNames,
  locateOfflineBanner,
  openCachedRanking,
  recompare,
  recordAcceptedMutationIds,
  waitForEmptyQueue,
} from './support/offlineSteps';
import { answerPairs, chooseVisitAction, expectListedNames } from './support/rankingFlow';
import {
  createRestaurants,
  createVisit,
  listRankedVisits,
  rankRestaurants,
} from './support/restaurants';
import { advanceServerTime, DAY_MS, MINUTE_MS } from './support/serverTime';
import { completeSignIn, openSettings } from './support/signInSteps';
import { createUser } from './support/users';

test('acceptance 10: an offline comparison is saved locally and changes the Elo after reconnect', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  const [golmok, sutbul] = await createRestaurants(user, origin, ['Golmok', 'Sutbul']);
  await rankRestaurants(user, [golmok, sutbul]);
  await openApp({ user });
  await openCachedRanking(page);
  await page.context().setOffline(true);

  await recompare(page, 'Sutbul', ['Sutbul', 'Golmok']);
  await expectListedNames(page, ['Sutbul', 'Golmok']);
  await expect(locateOfflineBanner(page)).toContainText('2 waiting to sync');
  expect((await getRestaurant(sutbul)).elo).toBe(1500);
  await page.context().setOffline(false);

  await waitForEmptyQueue(page, user);
  expect((await getRestaurant(sutbul)).elo).toBe(1516);
  expect((await getRestaurant(golmok)).elo).toBe(1484);
  await expect(locateOfflineBanner(page)).toBeHidden();
});

test('20 queued mutations survive a restart and the expiry of both tokens, and apply once in order', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  test.slow();
  const restaurants = await createRestaurants(user, origin, ['Golmok', 'Sutbul']);
  await rankRestaurants(user, restaurants);
  await openApp({ user });
  await openCachedRanking(page);
  await disconnectServer(page);
  // Each flow enqueues one comparison and one position update. Only the last favours Sutbul.
  for (let flowIndex = 0; flowIndex < 9; flowIndex += 1) {
    await recompare(page, 'Golmok', ['Golmok', 'Sutbul']);
  }
  await recompare(page, 'Sutbul', ['Sutbul', 'Golmok']);
  const expectedIds = (await listQueuedMutations(page, user)).map((mutation) =>
    mutation.type === 'comparison' ? mutation.comparison.id : mutation.update.mutationId,
  );

  await page.reload();
  await expect(locateOfflineBanner(page)).toContainText('20 waiting to sync');
  await advanceServerTime(91 * DAY_MS);
  const actualIds = recordAcceptedMutationIds(page);
  await reconnectServer(page);
  await completeSignIn(page, user.account.email);
  await waitForEmptyQueue(page, user);

  expect(actualIds).toEqual(expectedIds);
  // Only the first comparison of a pair counts within 30 days, and that one favoured Golmok.
  expect(await getRestaurant(restaurants[0])).toMatchObject({ elo: 1516, comparisonCount: 1 });
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await expectListedNames(page, ['Sutbul', 'Golmok']);
});

test('a comparison whose response is lost after commit counts once', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  const [golmok, sutbul] = await createRestaurants(user, origin, ['Golmok', 'Sutbul']);
  await rankRestaurants(user, [golmok, sutbul]);
  await openApp({ user });
  await openCachedRanking(page);
  const committedStatuses: number[] = [];
  await page.route('**/comparisons', async (route) => {
    const response = await route.fetch();
    committedStatuses.push(response.status());
    await (committedStatuses.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  await recompare(page, 'Sutbul', ['Sutbul', 'Golmok']);
  await waitForEmptyQueue(page, user);

  expect(committedStatuses).toEqual([204, 204]);
  expect(await getRestaurant(sutbul)).toMatchObject({ elo: 1516, comparisonCount: 1 });
});

test('a mutation that the server rejects is dropped with a toast', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  const restaurants = await createRestaurants(user, origin, ['Golmok', 'Sutbul']);
  const [, sutbulVisitId] = await rankRestaurants(user, restaurants);
  await openApp({ user });
  await openCachedRanking(page);
  await disconnectServer(page);
  await recompare(page, 'Sutbul', ['Sutbul', 'Golmok']);

  await user.api.DELETE('/visits/{id}', { params: { path: { id: sutbulVisitId } } });
  await reconnectServer(page);

  await expect(page.getByText("A ranking change couldn't be saved")).toBeVisible();
  await expectListedNames(page, ['Golmok']);
});

async function rankFirstOffline(page: Page, name: string): Promise<void> {
  await openCachedRanking(page);
  await disconnectServer(page);
  await page.getByRole('tab', { name: /^Unranked/ }).click();
  await chooseVisitAction(page, name, 'Rank now');
  await page.getByRole('button', { name: 'Rank it' }).click();
  await answerPairs(page, name, [name, 'Golmok']);
}

for (const syncOrder of [
  ['Sutbul', 'Halmae'],
  ['Halmae', 'Sutbul'],
]) {
  test(`two phones that rank offline sync to positions 1..n, ${syncOrder[0]} first`, async ({
    page,
    browser,
    openApp,
    user,
    origin,
  }) => {
    const [golmok, sutbul, halmae] = await createRestaurants(user, origin, [
      'Golmok',
      'Sutbul',
      'Halmae',
    ]);
    await rankRestaurants(user, [golmok]);
    await createVisit(user, sutbul);
    await createVisit(user, halmae);
    await openApp({ user });
    const secondPage = await browser.newPage({ storageState: await page.context().storageState() });
    await secondPage.goto('/');
    const phones: Record<string, Page> = { Sutbul: page, Halmae: secondPage };
    await rankFirstOffline(phones.Sutbul, 'Sutbul');
    await rankFirstOffline(phones.Halmae, 'Halmae');

    for (const name of syncOrder) {
      await reconnectServer(phones[name]);
      await waitForEmptyQueue(phones[name], user);
    }
    await secondPage.close();

    expect((await listRankedVisits(user)).map((visit) => visit.position)).toEqual([1, 2, 3]);
    expect(await listRankedNames(user)).toEqual([syncOrder[1], syncOrder[0], 'Golmok']);
  });
}

test('nothing of a signed-out user is shown or sent for the next one', async ({
  page,
  openApp,
  user,
  origin,
}) => {
  const nextUser = await createUser();
  await rankRestaurants(user, await createRestaurants(user, origin, ['Golmok', 'Sutbul']));
  await openApp({ user });
  await openCachedRanking(page);
  await disconnectServer(page);
  await recompare(page, 'Sutbul', ['Sutbul', 'Golmok']);
  await openSettings(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('alertdialog')).toContainText("2 changes haven't been sent yet");
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('tab', { name: 'Ranking' }).click();

  const sentUrls: string[] = [];
  page.on('request', (request) => sentUrls.push(request.url()));
  await reconnectServer(page);
  await advanceServerTime(MINUTE_MS);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(page, nextUser.account.email);

  await expect(page.getByText('No places yet')).toBeVisible();
  await expect(page.getByText(/Golmok|Sutbul|waiting to sync/)).toHaveCount(0);
  expect(sentUrls.filter((url) => /comparisons|position/.test(url))).toEqual([]);
  expect(await listQueuedMutations(page, user)).toHaveLength(2);
});
