import { useShallow } from 'zustand/react/shallow';
import { useAppStore } from './useAppStore';

const selectUnits = ({ preferences, clockFormat }) => ({
  weightUnit: preferences.weightUnit,
  distanceUnit: preferences.distanceUnit,
  clockFormat,
});

/** Returns `{ weightUnit, distanceUnit, clockFormat }`. */
export const useUnits = () => useAppStore(useShallow(selectUnits));
