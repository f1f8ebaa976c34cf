import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Coordinates } from '../../src/platform/types';
import { locateButton } from './screenStates';
import type { TestUser } from './users';

export type ExportEntry = Coordinates & { name: string };

export interface ExportFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** The coordinates that Takeout writes for a missing position. */
export const NO_POSITION: Coordinates = { lat: 0, lng: 0 };

/** Returns a Takeout `Saved Places.json`. */
export function buildGoogleExport(entries: ExportEntry[]): ExportFile {
  const features = entries.map(({ name, lat, lng }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: {
      google_maps_url: `http://maps.google.com/?cid=${randomInt(1, 2 ** 47)}`,
      location: { name },
    },
  }));
  return {
    name: 'Saved Places.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
  };
}

export async function openImportSources(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ranking' }).click();
  await locateButton(page, 'Import favourites').first().click();
}

export async function importFile(page: Page, file: ExportFile | string): Promise<void> {
  await openImportSources(page);
  await locateButton(page, 'Google Maps').click();
  const fileChooser = page.waitForEvent('filechooser');
  await locateButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

export async function importLink(page: Page, sourceName: string, text: string): Promise<void> {
  await openImportSources(page);
  await locateButton(page, sourceName).click();
  await page.getByLabel('Link to your list').fill(text);
  await locateButton(page, 'Read this list').click();
}

/** Moves the pin away from the map's centre and confirms it. */
export async function dropPin(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Drop a pin/ }).click();
  await page.getByLabel('Map. The pin is at its centre.').click({ position: { x: 100, y: 100 } });
  await locateButton(page, 'Use this spot').click();
}

export async function listVisitNames(
  user: TestUser,
  status: 'ranked' | 'unranked',
): Promise<string[]> {
  const { data } = await user.api.GET('/visits');
  return data.visits
    .filter((visit) => visit.status === status)
    .map((visit) => visit.restaurant.name);
}
