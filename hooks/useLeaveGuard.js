import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler } from 'react-native';

/**
 * Calls `onLeave` on Android's Back button, and when navigation, such as that after a tap on a
 * reminder, hides the screen. While `hasChanges` is set, navigation that would remove the screen
 * also calls it, and then waits for `resumeNavigation` or `cancelNavigation`.
 */
export const useLeaveGuard = ({ hasChanges, onLeave }) => {
  const navigation = useNavigation();
  const blockedActionRef = useRef(null);
  const notifyLeave = useEffectEvent(onLeave);

  useEffect(() => navigation.addListener('blur', () => notifyLeave()), [navigation]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyLeave();
      return true;
    });
    return () => subscription.remove();
  }, []);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    blockedActionRef.current = action;
    onLeave();
  });

  const resumeNavigation = () => {
    if (blockedActionRef.current !== null) {
      navigation.dispatch(blockedActionRef.current);
    }
  };

  const cancelNavigation = () => {
    blockedActionRef.current = null;
  };

  return { resumeNavigation, cancelNavigation };
};
