import { createContext } from 'react';

/** Holds a ref to the performance.now() of the latest screen change. */
export const ScreenChangeContext = createContext(null);
