import { useSyncExternalStore } from 'react';
import { DamagedLogError } from '../domain/errors';

/**
 * Returns whether the log has been found damaged, at launch or since.
 * @param {?object} startup - `{ services }` or `{ error }`, or null while the services start.
 */
export const useIsLogDamaged = (startup) => {
  const store = startup?.services?.store;

  return useSyncExternalStore(
    (onChange) => store?.subscribe(onChange),
    () => store?.getState().isLogDamaged ?? startup?.error instanceof DamagedLogError,
  );
};
