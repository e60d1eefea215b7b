import type {Services} from '@services/Services';
import {createContext, useContext} from 'react';

export const ServicesContext = createContext<Services | null>(null);

/** For device interactions such as pickers. Stored data is read and written through the store. */
export function useServices(): Omit<Services, 'repository' | 'settingsStorage'> {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
