import { useNavigation } from '@react-navigation/native';

/** Returns functions that open a session or a photo. */
export const useNavigationActions = () => {
  const navigation = useNavigation();

  return {
    openSession: (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
    viewPhoto: (biteId) => navigation.navigate('PhotoViewer', { biteId }),
  };
};
