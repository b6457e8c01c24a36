import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { MAX_COMMENT_LENGTH } from '../../domain/forms/biteForm';
import { countCodePoints, normalizeText } from '../../domain/text';
import AppText from '../common/AppText';
import TextField from '../forms/TextField';

/**
 * Displays the comment of the bite form with its character count.
 * @param {object} form - From `useValidatedForm`.
 */
const CommentField = ({ form }) => {
  const comment = useWatch({ control: form.control, name: 'comment' });
  const length = countCodePoints(normalizeText(comment));

  return (
    <TextField
      form={form}
      name="comment"
      label="Comment"
      placeholder="Spot, rig, how it fought…"
      multiline
      submitBehavior="blurAndSubmit"
      style={styles.input}
    >
      <AppText
        style={styles.counter}
        variant="caption"
        color={length > MAX_COMMENT_LENGTH ? 'dangerText' : 'textMuted'}
      >
        {`${length}/${MAX_COMMENT_LENGTH}`}
      </AppText>
    </TextField>
  );
};

const styles = StyleSheet.create({
  // iOS aligns multiline text to the top, so padding centers a single line.
  input: { paddingVertical: spacing.md + 2 },
  counter: { alignSelf: 'flex-end', marginBottom: spacing.lg },
});

export default CommentField;
