import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { createAccount, storeSession } from '../../test/accounts';
import { createDeferred } from '../../test/deferred';
import { mockServer } from '../../test/mockServer';
import { createQueuedComparison, createQueuedPositionUpdate } from '../../test/queuedMutations';
import { signOut } from './account';
import { startDataLayer, type DataLayer } from './dataLayer';
import { queryKeys } from './queryKeys';

const firstAccount = createAccount({ id: 'first-user' });
const secondAccount = createAccount({ id: 'second-user' });
const VISITS = [{ id: 'visit-a' }];
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

let dataLayer: DataLayer;

/** Lets storage writes and the persister's 1 s throttle finish. */
const advanceTime = () => jest.advanceTimersByTimeAsync(2_000);

async function restartApp(): Promise<void> {
  await advanceTime();
  dataLayer.stop();
  dataLayer = await startDataLayer();
}

const getCachedVisits = () => dataLayer.queryClient.getQueryData(queryKeys.visits);
const getQueueContents = () => dataLayer.mutationQueue.contents.getState();
const countComparisonRequests = () =>
  mockServer.history.post.filter(({ url }) => url === '/comparisons').length;

async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

function fetchVisits(queryFn: () => Promise<unknown>): Promise<void> {
  return dataLayer.queryClient.prefetchQuery({ queryKey: queryKeys.visits, queryFn, staleTime: 0 });
}

async function enqueueWhileOffline(): Promise<void> {
  mockServer.onAny().networkError();
  await dataLayer.mutationQueue.enqueueMutations([createQueuedComparison('1')]);
  await dataLayer.mutationQueue.flush();
  mockServer.reset();
  mockServer.onAny().reply(204);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await storeSession(firstAccount);
  dataLayer = await startDataLayer();
});

afterEach(() => {
  dataLayer.stop();
  jest.useRealTimers();
});

describe('the cache', () => {
  it('is restored a year later', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.visits, VISITS);
    await advanceTime();

    jest.setSystemTime(Date.now() + YEAR_MS);
    await restartApp();

    expect(getCachedVisits()).toEqual(VISITS);
  });

  it('keeps the data of a query whose refetch failed', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.visits, VISITS);
    await fetchVisits(() => Promise.reject(new Error('offline')));

    await restartApp();

    expect(dataLayer.queryClient.getQueryState(queryKeys.visits)).toMatchObject({
      data: VISITS,
      error: null,
    });
  });

  it('does not persist queries that offline use does not need', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.feed, ['post']);
    dataLayer.queryClient.setQueryData([...queryKeys.home, { lat: 1, lng: 2 }], {});

    await restartApp();

    expect(dataLayer.queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('is erased from memory and storage on sign-out', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.visits, VISITS);
    await advanceTime();

    await signOut();
    await advanceTime();

    expect(getCachedVisits()).toBeUndefined();
    expect(await readStorage()).not.toContain('visit-a');
  });

  it('is erased on sign-out while a throttled write is pending', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.favourites, []);
    await jest.advanceTimersByTimeAsync(100);
    dataLayer.queryClient.setQueryData(queryKeys.visits, VISITS);

    await signOut();
    await advanceTime();

    expect(await readStorage()).not.toContain('visit-a');
  });

  it('is not rewritten when a query that is not persisted changes', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.visits, VISITS);
    await advanceTime();
    const expected = await readStorage();

    dataLayer.queryClient.setQueryData(queryKeys.feed, ['post']);
    await advanceTime();

    expect(await readStorage()).toBe(expected);
  });

  it('is not restored for another user', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.visits, VISITS);
    await advanceTime();
    dataLayer.stop();

    await storeSession(secondAccount);
    dataLayer = await startDataLayer();

    expect(getCachedVisits()).toBeUndefined();
  });

  it('ignores a response that arrives after sign-out', async () => {
    const response = createDeferred<unknown>();
    void fetchVisits(() => response.promise);

    await signOut();
    response.resolve(VISITS);
    await advanceTime();

    expect(getCachedVisits()).toBeUndefined();
  });
});

describe('the queue', () => {
  it('is flushed on reconnect without waiting for the retry delay', async () => {
    onlineManager.setOnline(false);
    await enqueueWhileOffline();

    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(10);

    expect(countComparisonRequests()).toBe(1);
  });

  it('invalidates the visits after a flush', async () => {
    dataLayer.queryClient.setQueryData(queryKeys.visits, VISITS);
    await enqueueWhileOffline();

    await dataLayer.mutationQueue.flush();

    expect(dataLayer.queryClient.getQueryState(queryKeys.visits)?.isInvalidated).toBe(true);
  });

  it('is neither shown to nor sent by the next user', async () => {
    await enqueueWhileOffline();

    await signOut();
    await storeSession(secondAccount);
    await restartApp();

    expect(getQueueContents().pending).toEqual([]);
    expect(countComparisonRequests()).toBe(0);
  });

  it('is sent when its user signs in again', async () => {
    await enqueueWhileOffline();

    await signOut();
    await storeSession(firstAccount);
    await advanceTime();

    expect(countComparisonRequests()).toBe(1);
  });
});

describe('an acknowledged position update', () => {
  const update = createQueuedPositionUpdate('1');

  async function sendUpdate(): Promise<void> {
    mockServer.onAny().reply(200, { position: 1, earnedBadges: [] });
    await dataLayer.mutationQueue.enqueueMutations([update]);
    await dataLayer.mutationQueue.flush();
  }

  it('survives a restart that precedes the refetch', async () => {
    await sendUpdate();

    await restartApp();

    expect(getQueueContents()).toEqual({ pending: [], acknowledged: [update] });
  });

  it('is released by a later fetch of the visits', async () => {
    await sendUpdate();

    await fetchVisits(async () => VISITS);
    await advanceTime();

    expect(getQueueContents().acknowledged).toEqual([]);
  });

  it('is not released by a fetch that started before it was acknowledged', async () => {
    const response = createDeferred<unknown>();
    void fetchVisits(() => response.promise);
    await sendUpdate();

    response.resolve(VISITS);
    await advanceTime();

    expect(getQueueContents().acknowledged).toEqual([update]);
  });
});
