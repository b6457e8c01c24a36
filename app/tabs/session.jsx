import { useAppStore } from '../../hooks/useAppStore';
import ActiveSessionScreen from './active-session';
import NoSessionScreen from './no-session';

/** The Session tab. */
const SessionScreen = () => {
  const session = useAppStore((state) => state.activeSession);

  return session === null ? <NoSessionScreen /> : <ActiveSessionScreen session={session} />;
};

export default SessionScreen;
