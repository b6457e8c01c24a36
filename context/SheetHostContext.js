import { createContext } from 'react';

/** `setIsSheetOpen`, which hides the screens from screen readers while a sheet covers them. */
export const SheetHostContext = createContext(null);
