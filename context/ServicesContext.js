import { createContext } from 'react';

/** The result of `createServices`. */
export const ServicesContext = createContext(null);
