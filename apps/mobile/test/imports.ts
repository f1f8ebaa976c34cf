import type { ImportItem, ImportJob } from '../src/services/apiTypes';

export const IMPORT_ID = '00000000-0000-4000-8000-0000000000aa';

/** A selected item with exact coordinates and no match. */
export function createImportItem(overrides: Partial<ImportItem> = {}): ImportItem {
  return {
    index: 0,
    name: 'Motungi Coffee',
    address: '',
    lat: 37.5663,
    lng: 126.991,
    matchStatus: 'new',
    suggestionIds: [],
    isSelected: true,
    isConfirmed: false,
    ...overrides,
  };
}

/** An unselected item with exact coordinates and one suggestion. */
export function createSuggestedItem(overrides: Partial<ImportItem> = {}): ImportItem {
  return createImportItem({
    matchStatus: 'unmatched',
    suggestionIds: ['suggested'],
    isSelected: false,
    ...overrides,
  });
}

export const NO_POSITION = { lat: undefined, lng: undefined, matchStatus: 'unmatched' } as const;

export function createImportJob(overrides: Partial<ImportJob> = {}): ImportJob {
  return {
    id: IMPORT_ID,
    source: 'naver',
    status: 'review',
    title: 'Seoul favourites',
    processedCount: 0,
    totalCount: 0,
    skippedCount: 0,
    items: [],
    restaurants: [],
    ...overrides,
  };
}
