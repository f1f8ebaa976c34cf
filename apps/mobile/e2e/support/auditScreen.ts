import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { captureScreen, NARROW_VIEWPORT, takeStableScreenshot } from './captureScreen';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = CONTROL_ROLES.map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join(',');

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/**
 * Checks the current screen for serious accessibility violations in both colour schemes, and for
 * small touch targets at 320 pt. With SCREENSHOT_DIRECTORY set, it saves screenshots instead.
 */
export async function auditScreen(page: Page, screenName: string): Promise<void> {
  const viewport = page.viewportSize()!;
  if (process.env.SCREENSHOT_DIRECTORY) {
    await captureScreen(page, `${process.env.SCREENSHOT_DIRECTORY}/${screenName}`);
  } else {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await takeStableScreenshot(page);
      expect.soft(await listSeriousViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
    }
    await page.setViewportSize(NARROW_VIEWPORT);
    expect.soft(await listSmallTargets(page), `${screenName}, small targets`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(viewport);
  await takeStableScreenshot(page);
}
