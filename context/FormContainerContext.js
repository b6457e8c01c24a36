import { createContext } from 'react';

/** What a field needs from its screen or sheet: `{ InputComponent, scrollToView }`. */
export const FormContainerContext = createContext(null);
