import { expect, type Locator, type Page } from '@playwright/test';

/** Opens Register from My Ranking, through Search. */
export async function openRegister(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await page.getByRole('button', { name: 'Add a restaurant' }).first().click();
  await page.getByRole('searchbox').fill(name);
  // Nearby results come first, so another test's restaurant of the same name comes later.
  await page
    .getByRole('button', { name: `I've been here: ${name}` })
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeVisible();
}

export async function choosePhoto(page: Page, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name: 'meal.png', mimeType: 'image/png', buffer });
}

/** Opens Compare for a restaurant that the user has not visited. */
export async function startRanking(page: Page, name: string): Promise<void> {
  await openRegister(page, name);
  await page.getByRole('button', { name: 'Rank it' }).click();
}

export function locateCard(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}, (New|Your #\\d+|Was #\\d+)$`) });
}

/** Answers each pair by `preferredNames`, best first, and returns the number of pairs shown. */
export async function answerPairs(
  page: Page,
  subjectName: string,
  preferredNames: string[],
): Promise<number> {
  const result = page.getByRole('button', { name: 'See My Ranking' });
  for (let pairCount = 0; ; pairCount += 1) {
    const nextPair = page.getByRole('heading', { name: `${pairCount + 1} of up to` });
    await expect(nextPair.or(result)).toBeVisible();
    if (await result.isVisible()) {
      return pairCount;
    }
    const opponentCard = page.getByRole('button', { name: /, Your #\d+$/ });
    const [opponentName] = String(await opponentCard.getAttribute('aria-label')).split(', Your');
    const isBetter = preferredNames.indexOf(subjectName) < preferredNames.indexOf(opponentName);
    await locateCard(page, isBetter ? subjectName : opponentName).click();
  }
}

export async function chooseVisitAction(page: Page, name: string, action: string): Promise<void> {
  await page.getByRole('button', { name: `Actions for ${name}` }).click();
  await page.getByRole('dialog', { name }).getByRole('button', { name: action }).click();
}

/** Checks the rows of My Ranking from top to bottom. FlashList recycles them out of DOM order. */
export async function expectListedNames(page: Page, expected: string[]): Promise<void> {
  const listNames = () =>
    page
      .getByRole('button', { name: /^Actions for / })
      .evaluateAll((buttons) =>
        buttons
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((button) => button.getAttribute('aria-label')?.replace('Actions for ', '')),
      );
  await expect.poll(listNames).toEqual(expected);
}
