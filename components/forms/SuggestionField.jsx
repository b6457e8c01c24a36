import { t } from '@lingui/core/macro';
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
 * @param {string} [value] - Displayed in place of the form's value.
 * @param {string[]} [suggestions] - Most relevant first.
 */
const SuggestionField = ({ form, name, label, value, suggestions = [], ...textFieldProps }) => {
  const formValue = useWatch({ control: form.control, name });
  const text = value ?? formValue;

  return (
    <View>
      <TextField
        form={form}
        name={name}
        label={label}
        value={text}
        autoCorrect={false}
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <View style={styles.chips}>
          <HorizontalScroller role="radiogroup" aria-label={t`Suggestions: ${label}`}>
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
