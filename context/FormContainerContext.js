import { createContext } from 'react';

/** What a field needs from its form: `{ InputComponent, scrollToView, setFocusedView }`. */
export const FormContainerContext = createContext(null);
