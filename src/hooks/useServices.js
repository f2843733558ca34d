import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters and domain services that the entry point created. */
export function useServices() {
  return useContext(ServicesContext);
}
