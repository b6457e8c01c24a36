import { useNavigation } from '@react-navigation/native';
import { CatchListType } from '../domain/catches';

/** Returns functions that open a session, Catches or the catch viewer. */
export const useNavigationActions = () => {
  const navigation = useNavigation();

  const openViewer = (type, biteId) =>
    navigation.navigate('CatchViewer', { biteId, list: { type, biteId } });

  return {
    openSession: (sessionId) => navigation.navigate('SessionDetail', { sessionId }),
    /** `scope` is `{ year, location, group }`, or undefined for every catch. */
    openCatches: (scope) => navigation.navigate('Catches', scope),
    openCatch: (biteId) => navigation.navigate('CatchViewer', { biteId }),
    /** Opens a bite among all the bites of its session. */
    viewPhoto: (biteId) => openViewer(CatchListType.BITE_LOG, biteId),
    /** Opens a bite among the photos of its session. */
    viewStripPhoto: (biteId) => openViewer(CatchListType.PHOTO_STRIP, biteId),
  };
};
