import { createContext } from 'react';

/** Holds the result of createViewport for the app's measured size. */
export const ViewportContext = createContext(null);
