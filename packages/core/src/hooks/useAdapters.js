import {createContext, useContext} from 'react';

export const AdaptersContext = createContext(null);

/** Returns the platform adapters that the entry point handed in. */
export function useAdapters() {
  return useContext(AdaptersContext);
}
