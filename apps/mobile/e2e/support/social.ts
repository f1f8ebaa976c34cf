import { expect, type Locator, type Page } from '@playwright/test';
import { assertSuccess } from './apiClient';
import { API_URL } from './environment';
import { openSettings } from './signInSteps';
import { signIn, type TestUser } from './users';

export const LONG_NICKNAME = 'midnight_noodle_walk';

/** A PNG of one pixel. */
export const PHOTO_FILE = {
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
    'base64',
  ),
};

/** Uploads PHOTO_FILE as `user` and returns its URL. */
export async function uploadPhoto(user: TestUser): Promise<string> {
  const body = new FormData();
  body.append(
    'file',
    new File([PHOTO_FILE.buffer], PHOTO_FILE.name, { type: PHOTO_FILE.mimeType }),
  );
  const headers = { Authorization: `Bearer ${user.accessToken}` };
  const response = await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  await assertSuccess('POST', response);
  const { url } = await response.json();
  return url;
}

export function createRestaurantNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Kitchen ${index + 1}`);
}

export async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await follower.api.PUT('/follows/{id}', { params: { path: { id: followee.account.id } } });
}

export function getPost(page: Page, nickname: string, restaurantName: string): Locator {
  return page.getByRole('article', { name: `${nickname} ranked ${restaurantName}`, exact: true });
}

/** Signs in as one of the seeded diners, who have over 20 ranked restaurants. `index` is 2 to 59. */
export function signInSeededDiner(index: number): Promise<TestUser> {
  return signIn(`diner${index}@example.com`);
}

/** Retries, because an address gets one code in 30 s and another test may have just requested one. */
export async function signInModerator(): Promise<TestUser> {
  let moderator!: TestUser;
  await expect(async () => {
    moderator = await signIn('moderator@example.com');
  }).toPass({ intervals: [5000] });
  return moderator;
}

export async function openModeration(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: 'Moderation' }).click();
}
