import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns `selector(state)` and renders again when that value changes. */
export const useAppStore = (selector) => useStore(useServices().store, selector);
