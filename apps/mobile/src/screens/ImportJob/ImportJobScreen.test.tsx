import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAccount } from '../../../test/accounts';
import { createDeferred } from '../../../test/deferred';
import { createImportItem, createImportJob, IMPORT_ID } from '../../../test/imports';
import { mockServer } from '../../../test/mockServer';
import { navigateTo, renderApp } from '../../../test/renderApp';
import * as checkboxModule from '../../components/Checkbox';
import type { ImportJob } from '../../services/apiTypes';

const JOB_PATH = `/imports/${IMPORT_ID}`;

async function openJob(overrides: Partial<ImportJob>) {
  mockServer.onGet(JOB_PATH).reply(200, createImportJob(overrides));
  await renderApp({ account: createAccount() });
  await navigateTo('ImportJob', { importId: IMPORT_ID });
}

/** Deselects the first of two items and returns a function that fails the save. */
async function deselectWithHeldResponse(): Promise<() => Promise<void>> {
  const response = createDeferred<[number]>();
  mockServer.onPatch(`${JOB_PATH}/items`).reply(() => response.promise);
  await openJob({
    items: [createImportItem({ name: 'Alpha' }), createImportItem({ index: 1, name: 'Bravo' })],
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Alpha' }));
  await waitFor(() => expect(mockServer.history.patch).toHaveLength(1));
  return () => act(async () => response.resolve([500]));
}

it('shows the counts of a job that is parsing', async () => {
  await openJob({ status: 'parsing', processedCount: 240, totalCount: 1412 });

  expect(await screen.findByText('240 of 1,412')).toBeOnTheScreen();
});

it('shows a decision before the server answers', async () => {
  const failSave = await deselectWithHeldResponse();

  expect(screen.getByRole('checkbox', { name: 'Alpha' })).not.toBeChecked();
  await failSave();
});

it('reports and rolls back a decision whose save fails', async () => {
  const failSave = await deselectWithHeldResponse();

  await failSave();

  expect(await screen.findByText("Couldn't save that change")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Alpha' })).toBeChecked();
});

it('does not confirm a selection whose save fails', async () => {
  const failSave = await deselectWithHeldResponse();
  fireEvent.press(screen.getByRole('button', { name: 'Add 1 to Unranked' }));

  await failSave();

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Add 2 to Unranked' })).toBeEnabled(),
  );
  expect(mockServer.history.post).toEqual([]);
});

it('does not blame a file when a provider sends an unreadable list', async () => {
  await openJob({ status: 'failed', source: 'kakao', errorCode: 'unsupported_format' });

  expect(await screen.findByText(/^Kakao sent the list in a form/)).toBeOnTheScreen();
});

it('shows a list without items as empty, not as failed', async () => {
  await openJob({ items: [] });

  expect(await screen.findByText('This list is empty')).toBeOnTheScreen();
});

it('renders only the pressed row of 10,000 items, before and after the save', async () => {
  const renderCheckbox = jest.spyOn(checkboxModule, 'Checkbox');
  const items = Array.from({ length: 10_000 }, (_, index) =>
    createImportItem({ index, name: `Item ${index}` }),
  );
  const savedItem = { ...items[1], isSelected: false, address: 'Saved address' };
  mockServer.onPatch(`${JOB_PATH}/items`).reply(200, { items: [savedItem], restaurants: [] });
  await openJob({ items });
  const checkbox = await screen.findByRole('checkbox', { name: 'Item 1' });
  renderCheckbox.mockClear();

  fireEvent.press(checkbox);
  await screen.findByText('Saved address');

  const renderedLabels = renderCheckbox.mock.calls.map(([{ label }]) => label);
  expect(new Set(renderedLabels)).toEqual(new Set(['Item 1']));
});
