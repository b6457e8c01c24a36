import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { useRemovalGuard } from './useRemovalGuard';

/**
 * Extends `useRemovalGuard` for a sheet. It also calls `onLeave` on Android's Back button, and when
 * navigation, such as that after a tap on a reminder, hides the screen.
 */
export const useLeaveGuard = ({ hasChanges, onLeave }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const removalGuard = useRemovalGuard({ isGuarded: hasChanges, onBlocked: onLeave });
  const notifyLeave = useEffectEvent(onLeave);

  useEffect(() => navigation.addListener('blur', () => notifyLeave()), [navigation]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      notifyLeave();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const cancelNavigation = () => {
    removalGuard.cancelNavigation();
    // A change of tab removes no screen, so it was not blocked and must be reversed.
    if (!navigation.isFocused()) {
      navigation.navigate(route.name);
    }
  };

  return { ...removalGuard, cancelNavigation };
};
