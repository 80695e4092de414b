import { createContext, useContext } from 'react';

/** Holds the result of createServices, which is constant for the app's life. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
