import type { Page } from '@playwright/test';
import { getSignInCode } from './devServer';

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Completes the open sign-in screen. The server mails one code per email every 30 s. */
export async function completeSignIn(page: Page, email: string): Promise<void> {
  await submitEmail(page, email);
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await getSignInCode(email));
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
}

/** Starts from the open Settings screen. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}
