import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from './useAppStore';

const selectDisplayFormats = ({ preferences, clockFormat }) => ({
  weightUnit: preferences.weightUnit,
  distanceUnit: preferences.distanceUnit,
  clockFormat,
});

/** Returns `{ weightUnit, distanceUnit, clockFormat }`. */
export const useDisplayFormats = () => useAppStore(useShallow(selectDisplayFormats));
