import { offsetCoordinates } from './support/coordinates';
import { expect, test } from './support/fixtures';
import { answerPairs, chooseVisitAction, expectListedNames } from './support/rankingFlow';
import {
  createRestaurant,
  createVisit,
  listRankedVisits,
  rankRestaurants,
} from './support/restaurants';

const OTHER_NEIGHBOURHOOD_DISTANCE_M = 5_000;

test.beforeEach(async ({ page, user, origin, openApp }) => {
  const restaurants = [
    await createRestaurant(user, { name: 'Acorn', category: 'noodles', ...origin }),
    await createRestaurant(user, { name: 'Basil', category: 'cafe', ...origin }),
    await createRestaurant(user, {
      name: 'Cumin',
      category: 'noodles',
      neighbourhoodName: 'Northville',
      ...offsetCoordinates(origin, OTHER_NEIGHBOURHOOD_DISTANCE_M, 0),
    }),
  ];
  await rankRestaurants(user, restaurants);
  await createVisit(user, await createRestaurant(user, { name: 'Dill', ...origin }));
  await openApp({ user });
  await page.getByRole('tab', { name: 'Ranking' }).click();
});

test('filters by category and by neighbourhood', async ({ page }) => {
  await page.getByRole('button', { name: 'Category' }).click();
  await page.getByRole('radio', { name: 'Noodles' }).click();
  await expectListedNames(page, ['Acorn', 'Cumin']);

  await page.getByRole('button', { name: 'Neighbourhood' }).click();
  await page.getByRole('radio', { name: 'Northville' }).click();
  await expectListedNames(page, ['Cumin']);
  await expect(page.getByRole('button', { name: /^3 Cumin/ })).toBeVisible();

  await page.getByRole('checkbox', { name: 'All 3' }).click();
  await expectListedNames(page, ['Acorn', 'Basil', 'Cumin']);
});

test('re-comparing moves a restaurant', async ({ page }) => {
  const expected = ['Cumin', 'Acorn', 'Basil'];

  await chooseVisitAction(page, 'Cumin', 'Re-compare');
  await answerPairs(page, 'Cumin', expected);
  await page.getByRole('button', { name: 'Done' }).click();

  await expectListedNames(page, expected);
});

test('removing asks first, then renumbers the ranking', async ({ page, user }) => {
  await chooseVisitAction(page, 'Acorn', 'Remove');
  const dialog = page.getByRole('alertdialog');
  await expect(dialog).toContainText('Remove Acorn?');
  expect(await listRankedVisits(user)).toHaveLength(3);

  await dialog.getByRole('button', { name: 'Remove' }).click();

  await expectListedNames(page, ['Basil', 'Cumin']);
  await expect(page.getByRole('button', { name: /^1 Basil/ })).toBeVisible();
});

test('editing saves the note and a dish found by search', async ({ page, user }) => {
  await chooseVisitAction(page, 'Basil', 'Edit');
  await page.getByRole('textbox', { name: 'Note' }).fill('<b>Thin</b> crust');
  await page.getByRole('button', { name: 'Search dishes' }).click();
  await page.getByRole('textbox', { name: 'Dish name' }).fill('피자');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Pizza' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Actions for Basil' }).click();
  await expect(page.getByRole('dialog', { name: 'Basil' })).toContainText('<b>Thin</b> crust');
  expect((await listRankedVisits(user))[1].dishIds).toEqual(['pizza']);
});

test('an unranked restaurant moves to the favourites', async ({ page }) => {
  await page.getByRole('tab', { name: 'Unranked' }).click();

  await chooseVisitAction(page, 'Dill', 'Move to favourites');

  await expect(page.getByRole('heading', { name: 'Nothing waiting' })).toBeVisible();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByRole('button', { name: 'Remove Dill from favourites' })).toBeVisible();
});
