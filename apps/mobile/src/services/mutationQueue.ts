import { ApiError, isClientError } from './apiError';
import type { Badge } from './apiTypes';
import { MutationQueueStore } from './mutationQueueStore';
import {
  getMutationId,
  sendMutation,
  type QueuedMutation,
  type QueuedPositionUpdate,
} from './queuedMutation';
import { logStorageFailure } from './storage';

export type QueueEvent =
  | { type: 'acknowledged'; mutation: QueuedMutation; earnedBadges: Badge[] }
  | { type: 'dropped'; mutation: QueuedMutation; error: ApiError }
  /** A flush has ended after acknowledging or dropping at least one mutation. */
  | { type: 'flushed' };

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends the signed-in user's comparisons and position updates in order; see docs/offline.md. */
export class MutationQueue {
  private readonly store = new MutationQueueStore();
  readonly contents = this.store.contents;
  private readonly listeners = new Set<(event: QueueEvent) => void>();
  private userId: string | null = null;
  private activeFlush: Promise<void> | null = null;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Switches to the queue of `userId`. The previous user's queue stays in storage, unsent. */
  async setUser(userId: string | null): Promise<void> {
    this.userId = userId;
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    clearTimeout(this.retryTimer);
    await this.store.load(userId).catch(logStorageFailure);
  }

  subscribe(listener: (event: QueueEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Stores all of `mutations` or none, then starts a flush without waiting for it. */
  async enqueueMutations(mutations: QueuedMutation[]): Promise<void> {
    if (this.userId === null) {
      throw new ApiError('unauthenticated', 401, 'enqueueMutations requires a signed-in user');
    }
    await this.store.update(this.userId, (contents) => ({
      ...contents,
      pending: [...contents.pending, ...mutations],
    }));
    void this.flush();
  }

  /** Resolves once the queue is empty or an attempt has failed. Never rejects. */
  flush(): Promise<void> {
    if (this.activeFlush === null && this.contents.getState().pending.length > 0) {
      this.activeFlush = this.sendPending();
    }
    return this.activeFlush ?? Promise.resolve();
  }

  /** Forgets acknowledged `updates` once the cached visits include them. */
  async releaseAcknowledged(updates: QueuedPositionUpdate[]): Promise<void> {
    if (this.userId === null || updates.length === 0) {
      return;
    }
    const releasedIds = new Set(updates.map(getMutationId));
    await this.store
      .update(this.userId, (contents) => ({
        ...contents,
        acknowledged: contents.acknowledged.filter((item) => !releasedIds.has(getMutationId(item))),
      }))
      .catch(logStorageFailure);
  }

  /** Deletes the queue of `userId` without sending it. */
  async discard(userId: string): Promise<void> {
    await this.store.clear(userId).catch(logStorageFailure);
  }

  private async sendPending(): Promise<void> {
    clearTimeout(this.retryTimer);
    let sentCount = 0;
    try {
      // The head is read on each iteration, which picks up mutations enqueued during the flush.
      while (this.userId !== null && this.contents.getState().pending.length > 0) {
        await this.sendOne(this.userId, this.contents.getState().pending[0]);
        this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
        sentCount += 1;
      }
    } catch {
      this.scheduleRetry();
    }
    this.activeFlush = null;
    if (sentCount > 0) {
      this.emit({ type: 'flushed' });
    }
  }

  /** Rejects, leaving `mutation` queued, unless the server applies it or answers a 4xx but 401. */
  private async sendOne(userId: string, mutation: QueuedMutation): Promise<void> {
    let event: QueueEvent;
    try {
      event = { type: 'acknowledged', mutation, earnedBadges: await sendMutation(mutation) };
    } catch (error) {
      if (!isClientError(error) || error.status === 401) {
        throw error;
      }
      event = { type: 'dropped', mutation, error };
    }
    const appliedUpdates =
      event.type === 'acknowledged' && mutation.type === 'position' ? [mutation] : [];
    await this.store.update(userId, ({ pending, acknowledged }) => ({
      pending: pending.filter((item) => getMutationId(item) !== getMutationId(mutation)),
      acknowledged: [...acknowledged, ...appliedUpdates],
    }));
    if (userId === this.userId) {
      this.emit(event);
    }
  }

  private scheduleRetry(): void {
    if (this.userId !== null) {
      this.retryTimer = setTimeout(() => void this.flush(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  private emit(event: QueueEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
