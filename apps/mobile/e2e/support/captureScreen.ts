import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { expect, type Page } from '@playwright/test';

export const NARROW_VIEWPORT = { width: 320, height: 640 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };

/** Returns the first screenshot that equals the previous one, so that no transition is running. */
export async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const previousImage = image;
        image = await page.screenshot({ animations: 'disabled' });
        return image.equals(previousImage);
      },
      { intervals: [50] },
    )
    .toBe(true);
  return image;
}

async function setBrowserLanguage(page: Page, language: string): Promise<void> {
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, language);
}

/** Saves `<pathPrefix>-<language>-<width>-<scheme>.png` for each combination, and ends in English. */
export async function captureScreen(page: Page, pathPrefix: string): Promise<void> {
  await mkdir(dirname(pathPrefix), { recursive: true });
  for (const viewport of [REGULAR_VIEWPORT, NARROW_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const language of ['ko', 'en']) {
      await setBrowserLanguage(page, language);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const path = `${pathPrefix}-${language}-${viewport.width}-${colorScheme}.png`;
        await writeFile(path, await takeStableScreenshot(page));
      }
    }
  }
}
