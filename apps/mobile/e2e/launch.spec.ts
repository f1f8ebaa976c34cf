import { expect, test } from './support/fixtures';

test('opens on the Now tab as a guest', async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByRole('tab', { name: 'Now' })).toHaveAttribute('aria-selected', 'true');
});
