import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatInteger } from '../../domain/numbers';
import { countCodePoints, normalizeText } from '../../domain/text';
import AppText from '../common/AppText';

/**
 * Displays the length of a text field and its limit, as "12/280".
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {number} maxLength
 */
const CharacterCount = ({ form, name, maxLength, style }) => {
  const text = useWatch({ control: form.control, name });
  const length = countCodePoints(normalizeText(text));

  return (
    <AppText
      variant="caption"
      color={length > maxLength ? 'dangerText' : 'textMuted'}
      style={[styles.count, style]}
    >
      {`${formatInteger(length)}/${formatInteger(maxLength)}`}
    </AppText>
  );
};

const styles = StyleSheet.create({
  count: { alignSelf: 'flex-end' },
});

export default CharacterCount;
