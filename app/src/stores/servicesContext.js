import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** Returns the services by name, and under `device` the adapters that the UI needs. */
export const useServices = () => useContext(ServicesContext);

/** Reads a service's store; the component renders again only when the selected value changes. */
export function useServiceState(serviceName, selector) {
  return useStore(useServices()[serviceName].store, selector);
}
