import { useCallback, useState } from 'react';
import { useWatch } from 'react-hook-form';
import BackHeader from '../components/screens/BackHeader';
import Screen from '../components/screens/Screen';
import PreviousRodsCard from '../components/sessions/PreviousRodsCard';
import { buildNewSessionDetails, createSessionForm } from '../domain/sessionForm';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useServices } from '../hooks/useServices';
import { useValidatedForm } from '../hooks/useValidatedForm';
import { openSessionTab } from './navigation';
import SessionForm from './session-form';

/** The screen that starts a session. "Fish here again" passes the route parameter `location`. */
const NewSessionScreen = ({ navigation, route }) => {
  const initialLocation = route.params?.location ?? '';
  const { sessionService } = useServices();
  const form = useValidatedForm((units) =>
    createSessionForm(buildNewSessionDetails(initialLocation, Date.now()), null, units),
  );
  const location = useWatch({ control: form.control, name: 'location' });
  const { data: previousRods = [] } = useDatabaseQuery(
    useCallback(() => sessionService.listPreviousRods(location), [location, sessionService]),
  );
  const [isReusingRods, setIsReusingRods] = useState(initialLocation !== '');

  return (
    <Screen>
      <BackHeader title="New session" onBack={navigation.goBack} />
      <SessionForm
        form={form}
        onSave={(details) =>
          sessionService.startSession(details, isReusingRods ? previousRods : [])
        }
        onSaved={() => openSessionTab(navigation)}
      >
        {previousRods.length > 0 && (
          <PreviousRodsCard rods={previousRods} value={isReusingRods} onChange={setIsReusingRods} />
        )}
      </SessionForm>
    </Screen>
  );
};

export default NewSessionScreen;
