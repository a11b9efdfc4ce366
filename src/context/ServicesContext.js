import { createContext, use } from 'react';

/** The adapters that the entry file passes to App. */
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);
