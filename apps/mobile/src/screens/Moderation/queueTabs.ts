import type { ModerationQueue } from '../../services/apiTypes';

export const QUEUE_TABS = ['posts', 'restaurants', 'duplicates'] as const;

export type QueueTab = (typeof QUEUE_TABS)[number];

/** The count can exceed the length of the tab's list, which holds only the oldest items. */
export function countOpenItems(queue: ModerationQueue, tab: QueueTab): number {
  return {
    posts: queue.reportedPostCount,
    restaurants: queue.restaurantReportCount,
    duplicates: queue.duplicateCandidateCount,
  }[tab];
}
