import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccount, storeSession } from '../../test/accounts';
import { createDeferred } from '../../test/deferred';
import { mockServer } from '../../test/mockServer';
import { createQueuedComparison, createQueuedPositionUpdate } from '../../test/queuedMutations';
import { MutationQueue, type QueueEvent } from './mutationQueue';
import { getMutationId } from './queuedMutation';

const account = createAccount();
const POSITION_PATH = '/visits/visit-a/position';

let queue: MutationQueue;
let events: QueueEvent[];

/** Simulates an app start: only AsyncStorage carries over. */
async function startQueue(): Promise<void> {
  await queue?.setUser(null);
  queue = new MutationQueue();
  events = [];
  queue.subscribe((event) => events.push(event));
  await queue.setUser(account.id);
}

async function enqueueComparisons(...ids: string[]): Promise<void> {
  await queue.enqueueMutations(ids.map(createQueuedComparison));
  await queue.flush();
}

const listPendingIds = () => queue.contents.getState().pending.map(getMutationId);

function listSentIds(): string[] {
  return mockServer.history
    .filter(({ url }) => url !== '/auth/refresh')
    .map(({ data }) => JSON.parse(data))
    .map((body) => body.id ?? body.mutationId);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await storeSession(account);
  await startQueue();
});

afterEach(() => jest.useRealTimers());

it('sends comparisons and position updates in the order enqueued', async () => {
  mockServer.onPost('/comparisons').reply(204);
  mockServer.onPut(POSITION_PATH).reply(200, { position: 1, earnedBadges: [] });

  await queue.enqueueMutations([createQueuedComparison('1'), createQueuedPositionUpdate('2')]);
  await enqueueComparisons('3');

  expect(listSentIds()).toEqual(['1', '2', '3']);
  expect(listPendingIds()).toEqual([]);
});

it('keeps every mutation of parallel enqueues, in call order', async () => {
  mockServer.onAny().networkError();

  await Promise.all(['1', '2', '3'].map((id) => enqueueComparisons(id)));
  await startQueue();

  expect(listPendingIds()).toEqual(['1', '2', '3']);
});

it('enqueues nothing when the write to storage fails', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(enqueueComparisons('1', '2')).rejects.toThrow('disk full');

  expect(listPendingIds()).toEqual([]);
  expect(listSentIds()).toEqual([]);
});

it('sends a mutation that is enqueued during a flush', async () => {
  const firstResponse = createDeferred<[number]>();
  mockServer.onPost('/comparisons').replyOnce(() => firstResponse.promise);
  mockServer.onPost('/comparisons').reply(204);

  await queue.enqueueMutations([createQueuedComparison('1')]);
  await queue.enqueueMutations([createQueuedComparison('2')]);
  firstResponse.resolve([204]);
  await queue.flush();

  expect(listSentIds()).toEqual(['1', '2']);
});

it.each([400, 403, 404, 409])('drops a mutation on a %i and sends the next', async (status) => {
  mockServer.onPost('/comparisons').replyOnce(status).onPost('/comparisons').reply(204);

  await enqueueComparisons('1', '2');

  expect(events.map(({ type }) => type)).toEqual(['dropped', 'acknowledged', 'flushed']);
  expect(listPendingIds()).toEqual([]);
});

it.each([
  ['a 500', () => mockServer.onAny().reply(500)],
  ['a 503', () => mockServer.onAny().reply(503, { code: 'unavailable', message: 'overloaded' })],
  ['a timeout', () => mockServer.onAny().timeout()],
  ['a network error', () => mockServer.onAny().networkError()],
])('keeps a mutation on %s and sends nothing after it', async (_, configureFailure) => {
  configureFailure();

  await enqueueComparisons('1', '2');

  expect(listSentIds()).toEqual(['1']);
  expect(listPendingIds()).toEqual(['1', '2']);
});

it('keeps a mutation on a 401 that a refresh cannot resolve', async () => {
  mockServer.onAny().reply(401);

  await enqueueComparisons('1');
  await startQueue();

  expect(listPendingIds()).toEqual(['1']);
});

it('doubles the retry delay from 1 s up to 60 s', async () => {
  const attemptTimes: number[] = [];
  mockServer.onAny().reply(() => {
    attemptTimes.push(Date.now());
    return [500];
  });

  await enqueueComparisons('1');
  await jest.advanceTimersByTimeAsync(200_000);

  const actual = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(actual).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

it('resets the retry delay after a success', async () => {
  [500, 500, 204, 500, 204].forEach((status) => mockServer.onAny().replyOnce(status));

  await enqueueComparisons('1', '2');
  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 1_000 + 10);

  expect(listSentIds()).toEqual(['1', '1', '1', '2', '2']);
});

it('does not resend an acknowledged mutation after a restart', async () => {
  mockServer.onAny().replyOnce(204).onAny().reply(500);

  await enqueueComparisons('1', '2');
  await startQueue();

  expect(listPendingIds()).toEqual(['2']);
});

it('passes earned badges to subscribers', async () => {
  const earnedBadges = [{ type: 'first_ten', rankedCount: 10, requiredCount: 10 }];
  mockServer.onPut(POSITION_PATH).reply(200, { position: 1, earnedBadges });

  await queue.enqueueMutations([createQueuedPositionUpdate('1')]);
  await queue.flush();

  expect(events[0]).toMatchObject({ type: 'acknowledged', earnedBadges });
});

it('stops a flush when the user changes', async () => {
  const firstResponse = createDeferred<[number]>();
  mockServer.onAny().reply(() => firstResponse.promise);

  await queue.enqueueMutations(['1', '2'].map(createQueuedComparison));
  await queue.setUser('other-user');
  firstResponse.resolve([204]);
  await queue.flush();

  expect(listSentIds()).toEqual(['1']);
  expect(listPendingIds()).toEqual([]);
});

it('deletes a discarded queue from storage', async () => {
  mockServer.onAny().networkError();
  await enqueueComparisons('1');

  await queue.discard(account.id);
  await startQueue();

  expect(listPendingIds()).toEqual([]);
});
