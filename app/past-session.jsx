import { t } from '@lingui/core/macro';
import BackHeader from '../components/layout/BackHeader';
import Screen from '../components/layout/Screen';
import { buildPastSessionDetails, createSessionForm } from '../domain/forms/sessionForm';
import { useFormScreen } from '../hooks/useFormScreen';
import { useServices } from '../hooks/useServices';
import { useValidatedForm } from '../hooks/useValidatedForm';
import SessionForm from './session-form';

/** The screen that adds a completed session. Saving replaces it with that session's detail. */
const PastSessionScreen = ({ navigation }) => {
  const { sessionService } = useServices();
  const form = useValidatedForm((formats) =>
    createSessionForm(buildPastSessionDetails(Date.now()), [], formats),
  );
  const { saveForm, discardRequest } = useFormScreen(form, (session) =>
    navigation.replace('SessionDetail', { sessionId: session.id }),
  );

  return (
    <Screen>
      <BackHeader title={t`Add past session`} onBack={navigation.goBack} />
      <SessionForm
        form={form}
        discardRequest={discardRequest}
        onSave={() => saveForm(sessionService.addPastSession)}
      />
    </Screen>
  );
};

export default PastSessionScreen;
