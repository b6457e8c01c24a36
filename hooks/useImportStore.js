import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns `selector(state)` of the import, and renders again when that value changes. */
export const useImportStore = (selector) =>
  useStore(useServices().importService.importStore, selector);
