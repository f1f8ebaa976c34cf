import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { PlatformServices } from '../platform/types';

const PlatformServicesContext = createContext<PlatformServices | null>(null);

interface PlatformServicesProviderProps {
  platformServices: PlatformServices;
  children: ReactNode;
}

export function PlatformServicesProvider({
  platformServices,
  children,
}: PlatformServicesProviderProps): ReactElement {
  return <PlatformServicesContext value={platformServices}>{children}</PlatformServicesContext>;
}

export function usePlatformServices(): PlatformServices {
  const platformServices = useContext(PlatformServicesContext);
  if (platformServices === null) {
    throw new Error('usePlatformServices requires a PlatformServicesProvider ancestor');
  }
  return platformServices;
}
