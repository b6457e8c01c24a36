import { t } from '@lingui/core/macro';
import BackHeader from '../components/layout/BackHeader';
import Screen from '../components/layout/Screen';
import QueryPlaceholder from '../components/states/QueryPlaceholder';
import { createSessionForm } from '../domain/forms/sessionForm';
import { useFormQuery } from '../hooks/useLogQuery';
import { useServices } from '../hooks/useServices';
import { useValidatedForm } from '../hooks/useValidatedForm';
import SessionForm from './session-form';

const EditSessionForm = ({ session, biteTimeRange, onSaved }) => {
  const { sessionService } = useServices();
  const form = useValidatedForm((formats) => createSessionForm(session, biteTimeRange, formats));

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
  const query = useFormQuery(['editableSession', sessionId], ({ sessionService }) =>
    sessionService.getEditableSession(sessionId),
  );

  return (
    <Screen>
      <BackHeader title="Edit session" onBack={navigation.goBack} />
      {query.data ? (
        <EditSessionForm {...query.data} onSaved={navigation.goBack} />
      ) : (
        <QueryPlaceholder
          query={query}
          errorTitle={t`Could not load this session`}
          loadingLabel={t`Loading this session`}
        />
      )}
    </Screen>
  );
};

export default EditSessionScreen;
