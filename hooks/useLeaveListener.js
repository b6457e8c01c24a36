import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Calls `onLeave` in place of Android's Back action, and when navigation, such as that after a tap
 * on a reminder, hides the screen.
 */
export const useLeaveListener = (onLeave) => {
  const navigation = useNavigation();
  const notifyLeave = useEffectEvent(onLeave);

  useEffect(() => navigation.addListener('blur', () => notifyLeave()), [navigation]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyLeave();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
