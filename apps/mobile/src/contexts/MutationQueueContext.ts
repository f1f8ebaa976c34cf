import { createContext, useContext } from 'react';
import type { MutationQueue } from '../services/mutationQueue';

export const MutationQueueContext = createContext<MutationQueue | null>(null);

export function useMutationQueue(): MutationQueue {
  const mutationQueue = useContext(MutationQueueContext);
  if (mutationQueue === null) {
    throw new Error('useMutationQueue requires a DataProviders ancestor');
  }
  return mutationQueue;
}
