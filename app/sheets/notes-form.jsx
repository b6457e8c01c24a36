import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import AppButton from '../../components/common/AppButton';
import CharacterCount from '../../components/forms/CharacterCount';
import TextField from '../../components/forms/TextField';
import AppSheet from '../../components/overlays/AppSheet';
import { spacing } from '../../config/theme';
import { createNotesForm, MAX_NOTES_LENGTH } from '../../domain/forms/notesForm';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/**
 * The sheet that edits the notes of a session.
 * @param {object} session
 * @param {function} onClose
 */
const NotesFormSheet = ({ session, onClose }) => {
  const { sessionService } = useServices();
  const form = useValidatedForm(() => createNotesForm(session));
  const sheetRef = useRef(null);

  const handleSaveNotes = () =>
    form.submitForm(async (details) => {
      await sessionService.editSession(session.id, details);
      sheetRef.current?.close();
    });

  return (
    <AppSheet
      ref={sheetRef}
      title={t`Session notes`}
      footer={<AppButton title={t`Save`} onPress={handleSaveNotes} />}
      hasChanges={form.isDirty}
      onOpen={() => form.setFocus('notes')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="notes"
        label={t`Notes`}
        isLabelHidden
        placeholder={t`Wind, water, where fish showed…`}
        multiline
        returnKeyType="default"
        style={styles.input}
      />
      <CharacterCount form={form} name="notes" maxLength={MAX_NOTES_LENGTH} />
    </AppSheet>
  );
};

const styles = StyleSheet.create({
  // An input of fixed height scrolls its own text, which keeps the caret above the keyboard.
  input: { height: 160, paddingVertical: spacing.md, textAlignVertical: 'top' },
});

export default NotesFormSheet;
