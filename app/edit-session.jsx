import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import BackHeader from '../components/layout/BackHeader';
import Screen from '../components/layout/Screen';
import MoveSessionDialog from '../components/sessions/MoveSessionDialog';
import QueryPlaceholder from '../components/states/QueryPlaceholder';
import { createSessionForm } from '../domain/forms/sessionForm';
import { findSessionMove } from '../domain/sessionMove';
import { useFormScreen } from '../hooks/useFormScreen';
import { useFormQuery } from '../hooks/useLogQuery';
import { useServices } from '../hooks/useServices';
import { useValidatedForm } from '../hooks/useValidatedForm';
import SessionForm from './session-form';

const EditSessionForm = ({ log, onSaved }) => {
  const { session, bites } = log;
  const { sessionService } = useServices();
  const form = useValidatedForm((formats) => createSessionForm(session, bites, formats));
  const { schema, moveSchema } = form.definition;
  const { saveForm, discardRequest } = useFormScreen(form, onSaved);
  const [moveOffer, setMoveOffer] = useState(null);

  const handleSaveWithoutMove = () => {
    setMoveOffer(null);
    saveForm((details) => sessionService.editSession(session.id, details));
  };

  const handleMoveSession = (move) => {
    setMoveOffer(null);
    saveForm(() => sessionService.moveSession(session.id, move), moveSchema);
  };

  const handleSaveSession = () =>
    form.validateForm((details) => {
      const move = findSessionMove(log, details, Date.now());
      if (move === null) {
        handleSaveWithoutMove();
      } else {
        Keyboard.dismiss();
        setMoveOffer({ move, isOptional: schema.isValidSync(form.getValues()) });
      }
    }, moveSchema);

  return (
    <>
      <SessionForm form={form} discardRequest={discardRequest} onSave={handleSaveSession} />
      {moveOffer && (
        <MoveSessionDialog
          session={session}
          {...moveOffer}
          onMove={handleMoveSession}
          onSaveWithoutMove={handleSaveWithoutMove}
          // Times that need the move fail validation without it, which displays the reason.
          onCancel={moveOffer.isOptional ? () => setMoveOffer(null) : handleSaveWithoutMove}
        />
      )}
    </>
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
      <BackHeader title={t`Edit session`} onBack={navigation.goBack} />
      {query.data ? (
        <EditSessionForm log={query.data} onSaved={navigation.goBack} />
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
