import { auditScreen } from '../support/auditScreen';
import { expect, test } from '../support/fixtures';
import { openRegister } from '../support/rankingFlow';
import { createRestaurant } from '../support/restaurants';

test.use({ reducedMotion: 'reduce' });

test.beforeEach(async ({ page, user, origin, openApp }) => {
  const name = `Golmok ${Date.now().toString(36)}`;
  await createRestaurant(user, { name, category: 'noodles', ...origin });
  await openApp({ user });
  await openRegister(page, name);
  const buffer = await page.screenshot({ clip: { x: 0, y: 90, width: 390, height: 390 } });
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name: 'meal.png', mimeType: 'image/png', buffer });
  await page.getByRole('button', { name: 'View photo' }).click();
  await expect(page.getByRole('dialog', { name: 'Photo', exact: true })).toBeVisible();
});

test('the photo viewer is accessible', async ({ page }) => {
  await auditScreen(page, 'photo-viewer');
});

test('a double tap zooms the photo', async ({ page }) => {
  const photo = page.getByRole('img', { name: 'Photo', exact: true });

  await page.mouse.dblclick(195, 420);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(390 * 2.5);
});

test('a long drag closes the photo viewer', async ({ page }) => {
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 600, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog', { name: 'Photo', exact: true })).toBeHidden();
});
