import type { Page } from '@playwright/test';
import { offsetCoordinates } from './support/coordinates';
import { getSignInCode } from './support/devServer';
import { expect, test } from './support/fixtures';
import { addRankers, createRestaurant } from './support/restaurants';
import { locateButton } from './support/screenStates';
import { createUniqueEmail } from './support/users';

/** Tests share one server, and search reaches every city. */
function createUniqueName(prefix: string): string {
  return `${prefix} ${Math.random().toString(36).slice(2, 10)}`;
}

async function searchFor(page: Page, query: string): Promise<void> {
  await locateButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search places or dishes' }).fill(query);
}

async function openDetail(page: Page, name: string): Promise<void> {
  await searchFor(page, name);
  await locateButton(page, new RegExp(`^${name}`)).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function startAdding(page: Page, name: string): Promise<void> {
  await searchFor(page, name);
  await locateButton(page, 'Add new restaurant').click();
  await page.getByRole('radio', { name: 'Noodles' }).click();
  await locateButton(page, 'Set the pin').click();
}

test('a guest finds restaurants by dish, nearby ones first', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const name = createUniqueName('Corner House');
  const restaurant = await createRestaurant(user, { name, ...origin });
  await addRankers([restaurant], { dishIds: ['kalguksu'] });
  await openApp();

  await searchFor(page, '칼국수');

  await expect(page.getByRole('heading', { name: 'Nearby' }).last()).toBeVisible();
  await expect(locateButton(page, /^I've been here/).first()).toHaveAccessibleName(
    `I've been here: ${name}`,
  );
  await expect(locateButton(page, new RegExp(`^${name} Kalguksu`))).toBeVisible();
});

test('a chosen search is offered again under recent searches', async ({ page, openApp }) => {
  await openApp();
  await searchFor(page, 'dumpling');
  await page.keyboard.press('Enter');

  await page.reload();
  await locateButton(page, 'Search').click();

  await expect(locateButton(page, 'dumpling')).toBeVisible();
});

test('adding a restaurant in a new area asks for its neighbourhood, then opens Register', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const name = createUniqueName('Harbour Noodles');
  await openApp({ user });
  await startAdding(page, name);
  await locateButton(page, 'Use this spot').click();
  await locateButton(page, 'Add and continue').click();

  await page.getByRole('textbox', { name: 'Neighbourhood' }).fill('Old Harbour');
  await locateButton(page, 'Add and continue').click();

  await expect(page.getByText('What did you eat?')).toBeVisible();
  const { data } = await user.api.GET('/search', { params: { query: { q: name } } });
  expect(data.results.map(({ restaurant }) => restaurant)).toMatchObject([
    {
      name,
      category: 'noodles',
      lat: expect.closeTo(origin.lat, 4),
      lng: expect.closeTo(origin.lng, 4),
      neighbourhood: { name: { en: 'Old Harbour' } },
    },
  ]);
});

test('choosing a probable duplicate registers it instead of adding another', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const name = createUniqueName('Myeongdong Gyoja');
  await createRestaurant(user, { name, ...offsetCoordinates(origin, 30, 0) });
  await openApp({ user });
  await startAdding(page, name.toUpperCase());
  await locateButton(page, 'Use this spot').click();

  await locateButton(page, `That's it: ${name}`).click();

  await expect(page.getByText('What did you eat?')).toBeVisible();
  const { data } = await user.api.GET('/search', { params: { query: { q: name } } });
  expect(data.results).toHaveLength(1);
});

test("without a map, the pin is the phone's location", async ({ page, user, openApp }) => {
  await openApp({ user, isMapAvailable: false });
  await startAdding(page, createUniqueName('Mapless'));

  await locateButton(page, "I'm here now").click();

  await expect(locateButton(page, 'Pinned where you are')).toBeVisible();
});

test('the detail shows ranks, dishes and posts', async ({ page, user, origin, openApp }) => {
  const name = createUniqueName('Corner House');
  const restaurant = await createRestaurant(user, { name, ...origin });
  await addRankers([restaurant], {
    dishIds: ['mandu'],
    note: 'Thin skins',
    shouldCreatePost: true,
  });
  await openApp();

  await openDetail(page, name);

  await expect(page.getByText('#1in Testville', { exact: true })).toBeVisible();
  await expect(locateButton(page, 'Mandu 3')).toBeVisible();
  await page.getByRole('tab', { name: 'Posts (3)' }).click();
  await expect(page.getByText('Thin skins')).toHaveCount(3);
});

test('the detail says how many more rankers are needed', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const name = createUniqueName('Newcomer');
  await addRankers([await createRestaurant(user, { name, ...origin })], { rankerCount: 1 });
  await openApp();

  await openDetail(page, name);

  await expect(page.getByText('Needs 2 more rankers to get a rank')).toBeVisible();
});

test("a guest's favourite is saved after signing in", async ({ page, user, origin, openApp }) => {
  const name = createUniqueName('Corner House');
  await createRestaurant(user, { name, ...origin });
  const email = createUniqueEmail();
  await openApp();
  await openDetail(page, name);

  await locateButton(page, 'Add to favourites').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await locateButton(page, 'Send code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(await getSignInCode(email));
  await page.getByRole('textbox', { name: 'Nickname' }).fill('newcomer');
  await page.getByRole('checkbox', { name: 'I agree to the community rules' }).click();
  await locateButton(page, 'Get started').click();

  await expect(locateButton(page, 'Remove from favourites')).toBeVisible();
  await page.reload();
  await openDetail(page, name);
  await expect(locateButton(page, 'Remove from favourites')).toBeVisible();
});

test('sharing sends the name, rank and address as text', async ({
  page,
  user,
  origin,
  openApp,
}) => {
  const name = createUniqueName('Corner House');
  await addRankers([await createRestaurant(user, { name, address: '14 Pier Road', ...origin })]);
  await openApp();
  await openDetail(page, name);

  await locateButton(page, 'Share').last().click();

  await expect(page.getByRole('status', { name: 'Share sheet' })).toContainText(
    `${name}\nKorean · #1 in Testville on Matjjang\n14 Pier Road`,
  );
});

test('directions open a map app at the restaurant', async ({ page, user, origin, openApp }) => {
  const name = createUniqueName('Corner House');
  await createRestaurant(user, { name, ...origin });
  await openApp();
  await openDetail(page, name);

  await locateButton(page, 'Directions').click();

  await expect(page.getByRole('status', { name: 'Map app' })).toContainText(
    `${name} (${origin.lat}, ${origin.lng})`,
  );
});

test('a duplicate is reported with the other listing', async ({ page, user, origin, openApp }) => {
  const name = createUniqueName('Corner House');
  await createRestaurant(user, { name, ...origin });
  const duplicate = await createRestaurant(user, { name: `The ${name}`, ...origin });
  await openApp({ user });
  await openDetail(page, name);
  await locateButton(page, 'Report a problem').click();
  await page.getByRole('radio', { name: "It's listed twice" }).click();
  await locateButton(page, 'Choose the other listing').click();
  await page.getByRole('dialog', { name: 'The other listing' }).getByText(duplicate.name).click();

  const request = page.waitForRequest(/\/report$/);
  await locateButton(page, 'Send report').click();

  expect((await request).postDataJSON()).toMatchObject({
    problem: 'duplicate',
    duplicateId: duplicate.id,
  });
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
});
