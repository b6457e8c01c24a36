import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { MAX_COMMENT_LENGTH } from '../../domain/limits';
import CharacterCount from '../forms/CharacterCount';
import TextField from '../forms/TextField';

/**
 * Displays the comment of the bite form with its character count.
 * @param {object} form - From `useValidatedForm`.
 */
const CommentField = ({ form }) => (
  <TextField
    form={form}
    name="comment"
    label={t`Comment`}
    multiline
    submitBehavior="blurAndSubmit"
    style={styles.input}
  >
    <CharacterCount
      form={form}
      name="comment"
      maxLength={MAX_COMMENT_LENGTH}
      style={styles.count}
    />
  </TextField>
);

const styles = StyleSheet.create({
  // iOS aligns multiline text to the top, so padding centers a single line.
  input: { paddingVertical: spacing.md + 2 },
  count: { marginBottom: spacing.lg },
});

export default CommentField;
