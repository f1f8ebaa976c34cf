import type { Locator, Page } from '@playwright/test';
import type { TestUser } from './users';

/** A PNG of one pixel. */
export const PHOTO_FILE = {
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
    'base64',
  ),
};

export function createRestaurantNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Kitchen ${index + 1}`);
}

export async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await follower.api.PUT('/follows/{id}', { params: { path: { id: followee.account.id } } });
}

export function getPost(page: Page, nickname: string, restaurantName: string): Locator {
  return page.getByRole('article', { name: `${nickname} ranked ${restaurantName}`, exact: true });
}
