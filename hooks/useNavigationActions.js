import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Returns stable functions that open a session or a photo, so that list rows stay memoized. */
export const useNavigationActions = () => {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      openSession: (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
      viewPhoto: (biteId) => navigation.navigate('PhotoViewer', { biteId }),
    }),
    [navigation],
  );
};
