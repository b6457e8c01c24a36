import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Asks before the changes of a form are discarded: on `askToDiscard()`, and when navigation would
 * remove the screen while `hasChanges` is set. `discardRequest` goes to `DiscardChangesDialog`.
 * @param {boolean} hasChanges
 * @param {function} [onDiscard] - Called when the user confirms.
 */
export const useDiscardGuard = ({ hasChanges, onDiscard }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const [requestCount, setRequestCount] = useState(0);
  const [blockedAction, setBlockedAction] = useState(null);

  const askToDiscard = () => {
    Keyboard.dismiss();
    setRequestCount((count) => count + 1);
  };

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    askToDiscard();
  });

  const discardChanges = () => {
    setRequestCount(0);
    onDiscard?.();
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  };

  const keepEditing = () => {
    setRequestCount(0);
    setBlockedAction(null);
    // A change of tab removes no screen, so it was not blocked and must be reversed.
    if (!navigation.isFocused()) {
      navigation.navigate(route.name);
    }
  };

  const discardRequest = requestCount === 0 ? null : { requestCount, discardChanges, keepEditing };
  return { askToDiscard, discardRequest };
};
