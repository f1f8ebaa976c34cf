import { auditScreen } from '../support/auditScreen';
import { EULJIRO } from '../support/coordinates';
import { expect, test } from '../support/fixtures';

test.use({ reducedMotion: 'reduce' });

test('Home is accessible with content', async ({ page, openApp }) => {
  await openApp({ location: EULJIRO });
  await expect(page.getByText('Top three nearby')).toBeVisible();

  await auditScreen(page, 'home-content');
});
