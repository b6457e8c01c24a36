import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { selectSuggestions } from '../../domain/suggestions';
import { isSameText } from '../../domain/text';
import Chip from '../common/Chip';
import HorizontalScroller from '../common/HorizontalScroller';
import TextField from './TextField';

/**
 * Displays a text field above chips that fill it in. Other props go to `TextField`.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label
 * @param {string[]} [suggestions] - Most relevant first.
 */
const SuggestionField = ({ form, name, label, suggestions = [], ...textFieldProps }) => {
  const text = useWatch({ control: form.control, name });

  return (
    <View>
      <TextField form={form} name={name} label={label} autoCorrect={false} {...textFieldProps} />
      {suggestions.length > 0 && (
        <View style={styles.chips}>
          <HorizontalScroller role="radiogroup" aria-label={`${label} suggestions`}>
            {selectSuggestions(suggestions, text).map((suggestion) => (
              <Chip
                key={suggestion}
                role="radio"
                label={suggestion}
                isTruncated
                isSelected={isSameText(suggestion, text)}
                onPress={() => form.changeValues({ [name]: suggestion })}
              />
            ))}
          </HorizontalScroller>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // A chip's touch target is taller than its pill, which already separates it from the next field.
  chips: { marginTop: 2, marginBottom: -spacing.xs },
});

export default SuggestionField;
