import { useEffect, useEffectEvent, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import AppButton from '../components/common/AppButton';
import FormContainer from '../components/forms/FormContainer';
import FormFooter from '../components/forms/FormFooter';
import DiscardChangesDialog from '../components/overlays/DiscardChangesDialog';
import SessionFields from '../components/sessions/SessionFields';
import { spacing } from '../config/theme';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useFormQuery } from '../hooks/useLogQuery';

const queryLocations = ({ suggestionService }) => suggestionService.listLocations();

/**
 * The body of the screens that create and edit a session. Its children follow the fields.
 * @param {object} form - From `useValidatedForm`.
 * @param {function} onSave - Stores the session details.
 * @param {function} onSaved - Leaves the screen.
 */
const SessionForm = ({ form, onSave, onSaved, children }) => {
  const { data: locations } = useFormQuery(['locationSuggestions'], queryLocations);
  const [isSaved, setIsSaved] = useState(false);
  const { discardRequest } = useDiscardGuard({ hasChanges: form.isDirty && !isSaved });
  const leaveScreen = useEffectEvent(onSaved);

  // The guard is released only by the render that follows the save.
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);

  const handleSaveSession = () =>
    form.submitForm(async (details) => {
      await onSave(details);
      setIsSaved(true);
    });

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
      {discardRequest && <DiscardChangesDialog request={discardRequest} />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
});

export default SessionForm;
