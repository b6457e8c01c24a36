import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isGuarded` is set, navigation that would remove the screen waits for `resumeNavigation` or
 * `cancelNavigation`, and calls the optional `onBlocked(resumeNavigation)`.
 */
export const useRemovalGuard = ({ isGuarded, onBlocked }) => {
  const navigation = useNavigation();
  const blockedActionRef = useRef(null);

  const resumeNavigation = () => {
    if (blockedActionRef.current !== null) {
      navigation.dispatch(blockedActionRef.current);
    }
  };

  const cancelNavigation = () => {
    blockedActionRef.current = null;
  };

  usePreventRemove(isGuarded, ({ data: { action } }) => {
    blockedActionRef.current = action;
    onBlocked?.(resumeNavigation);
  });

  return { resumeNavigation, cancelNavigation };
};
