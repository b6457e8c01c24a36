import { useCallback } from 'react';
import BackHeader from '../components/screens/BackHeader';
import QueryPlaceholder from '../components/screens/QueryPlaceholder';
import Screen from '../components/screens/Screen';
import { createSessionForm } from '../domain/sessionForm';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useServices } from '../hooks/useServices';
import { useValidatedForm } from '../hooks/useValidatedForm';
import SessionForm from './session-form';

const EditSessionForm = ({ session, biteTimeRange, onSaved }) => {
  const { sessionService } = useServices();
  const form = useValidatedForm((units) => createSessionForm(session, biteTimeRange, units));

  return (
    <SessionForm
      form={form}
      onSave={(details) => sessionService.editSession(session.id, details)}
      onSaved={onSaved}
    />
  );
};

/** The screen that edits the session with the route parameter `sessionId`. */
const EditSessionScreen = ({ navigation, route }) => {
  const { sessionId } = route.params;
  const query = useDatabaseQuery(
    useCallback(({ sessionService }) => sessionService.getEditableSession(sessionId), [sessionId]),
  );

  return (
    <Screen>
      <BackHeader title="Edit session" onBack={navigation.goBack} />
      {query.data ? (
        <EditSessionForm {...query.data} onSaved={navigation.goBack} />
      ) : (
        <QueryPlaceholder query={query} subject="this session" />
      )}
    </Screen>
  );
};

export default EditSessionScreen;
