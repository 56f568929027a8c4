import { createContext, useEffect, useState } from 'react';
import type { Services } from '../services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** False until the device reports a connection. */
export function useIsConnected(): boolean {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(false);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
