import { useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import AppButton from '../components/common/AppButton';
import FormContainer from '../components/forms/FormContainer';
import FormFooter from '../components/forms/FormFooter';
import DiscardChangesDialog from '../components/overlays/DiscardChangesDialog';
import SessionFields from '../components/sessions/SessionFields';
import { spacing } from '../config/theme';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useDiscardDialog } from '../hooks/useDiscardDialog';
import { useRemovalGuard } from '../hooks/useRemovalGuard';

const queryLocations = ({ suggestionService }) => suggestionService.listLocations();

/**
 * The body of the screens that create and edit a session. Its children follow the fields.
 * @param {object} form - From `useValidatedForm`.
 * @param {function} onSave - Stores the session details.
 * @param {function} onSaved - Leaves the screen.
 */
const SessionForm = ({ form, onSave, onSaved, children }) => {
  const { data: locations } = useDatabaseQuery(queryLocations);
  const isSavedRef = useRef(false);
  const { isDialogOpen, dialogKey, openDialog, closeDialog } = useDiscardDialog();

  const { resumeNavigation } = useRemovalGuard({
    isGuarded: form.formState.isDirty,
    onBlocked: (resume) => (isSavedRef.current ? resume() : openDialog()),
  });

  const handleSaveSession = () =>
    form.submitForm(async (details) => {
      await onSave(details);
      isSavedRef.current = true;
      onSaved();
    });

  const handleDiscardChanges = () => {
    closeDialog();
    resumeNavigation();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <FormContainer>
        <View style={styles.content}>
          <SessionFields form={form} locationSuggestions={locations} />
          {children}
        </View>
      </FormContainer>
      <FormFooter>
        <AppButton title="Save" onPress={handleSaveSession} />
      </FormFooter>
      {isDialogOpen && (
        <DiscardChangesDialog
          key={dialogKey}
          onConfirm={handleDiscardChanges}
          onCancel={closeDialog}
        />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});

export default SessionForm;
