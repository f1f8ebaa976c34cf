import { createStore } from 'zustand';
import type { QueuedMutation, QueuedPositionUpdate } from './queuedMutation';
import { createStoredValue, type StoredValue } from './storage';

export interface QueueContents {
  /** Not yet acknowledged by the server, oldest first. */
  pending: QueuedMutation[];
  /** Applied by the server, but possibly missing from the cached visits. Never sent again. */
  acknowledged: QueuedPositionUpdate[];
}

const EMPTY_CONTENTS: QueueContents = { pending: [], acknowledged: [] };

function getStoredQueue(userId: string): StoredValue<QueueContents> {
  return createStoredValue(`matjjang.queue.${userId}`, 1);
}

/** The signed-in user's queue in memory, kept equal to that user's queue in AsyncStorage. */
export class MutationQueueStore {
  readonly contents = createStore<QueueContents>(() => EMPTY_CONTENTS);
  private userId: string | null = null;
  private lastUpdate: Promise<unknown> = Promise.resolve();

  /** Empties `contents` synchronously, then loads the queue of `userId`. */
  async load(userId: string | null): Promise<void> {
    this.userId = userId;
    this.contents.setState(EMPTY_CONTENTS);
    if (userId !== null) {
      await this.update(userId, (contents) => contents);
    }
  }

  /** Runs read-modify-write cycles one at a time. If one rejects, it has changed nothing. */
  update(userId: string, transform: (contents: QueueContents) => QueueContents): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      const storedQueue = getStoredQueue(userId);
      const previous = (await storedQueue.read()) ?? EMPTY_CONTENTS;
      const next = transform(previous);
      if (next.pending.length + next.acknowledged.length === 0) {
        await storedQueue.remove();
      } else if (next !== previous) {
        await storedQueue.write(next);
      }
      if (userId === this.userId) {
        this.contents.setState(next);
      }
    });
    this.lastUpdate = update.catch(() => undefined);
    return update;
  }

  clear(userId: string): Promise<void> {
    return this.update(userId, () => EMPTY_CONTENTS);
  }
}
