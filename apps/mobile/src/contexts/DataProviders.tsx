import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DroppedMutationToast } from '../components/DroppedMutationToast';
import { EarnedBadgeToast } from '../components/EarnedBadgeToast';
import { startDataLayer, type DataLayer } from '../services/dataLayer';
import { AuthProvider } from './AuthContext';
import { LocationProvider } from './LocationContext';
import { MutationQueueContext } from './MutationQueueContext';

interface DataProvidersProps {
  children: ReactNode;
}

/** Renders `children` once the stored session, cache and queue are restored. */
export function DataProviders({ children }: DataProvidersProps): ReactElement | null {
  const [dataLayer, setDataLayer] = useState<DataLayer | null>(null);

  useEffect(() => {
    const startedDataLayer = startDataLayer();
    void startedDataLayer.then(setDataLayer);
    return () => void startedDataLayer.then(({ stop }) => stop());
  }, []);

  if (dataLayer === null) {
    return null;
  }
  return (
    <QueryClientProvider client={dataLayer.queryClient}>
      <MutationQueueContext value={dataLayer.mutationQueue}>
        <AuthProvider>
          <LocationProvider>{children}</LocationProvider>
        </AuthProvider>
        <DroppedMutationToast />
        <EarnedBadgeToast />
      </MutationQueueContext>
    </QueryClientProvider>
  );
}
