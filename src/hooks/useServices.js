import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns the object that createServices built. */
export default function useServices() {
  return useContext(ServicesContext);
}
