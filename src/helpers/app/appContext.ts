import { createContext, useContext } from 'react';
import type { AppServices } from '../../types/services';
import type { AppStores } from './appStores';

export const ServicesContext = createContext<AppServices | null>(null);
export const StoresContext = createContext<AppStores | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}
