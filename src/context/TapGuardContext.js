import { createContext } from 'react';

/** Holds a function that returns false while a screen change blocks taps. */
export const TapGuardContext = createContext(() => true);
