import { expect, type Page } from '@playwright/test';
import { auditScreen } from './auditScreen';
import { API_URL } from './environment';
import { holdRequests } from './screenStates';

interface RequestStateAudit {
  screenName: string;
  /** A glob of the API path that the screen loads. */
  pathPattern: string;
  openScreen: () => Promise<void>;
}

/** Audits a screen while its request is pending and after it fails, then presses Retry. */
export async function auditRequestStates(
  page: Page,
  { screenName, pathPattern, openScreen }: RequestStateAudit,
): Promise<void> {
  // An audit can outlast the app's request timeout.
  await page.evaluate(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {}, configurable: true });
  });
  const failRequests = await holdRequests(page, pathPattern);

  await openScreen();
  await expect(page.getByLabel('Loading').filter({ visible: true }).first()).toBeVisible();
  await auditScreen(page, `${screenName}-loading`);

  failRequests();
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await auditScreen(page, `${screenName}-error`);

  await page.unroute(API_URL + pathPattern);
  await retryButton.click();
}

export async function auditOnceVisible(
  page: Page,
  text: string | RegExp,
  screenName: string,
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await auditScreen(page, screenName);
}
