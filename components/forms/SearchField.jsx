import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import IconButton from '../common/IconButton';
import AppTextInput from './AppTextInput';
import InputBox from './InputBox';

const MAX_SEARCH_LENGTH = 280;

/**
 * Displays a search box with a button that clears it. Other props go to `AppTextInput`.
 * @param {string} placeholder - A narrow window has a shorter one, because it cannot wrap.
 * @param {string} value
 * @param {function} onChangeText
 */
const SearchField = ({ placeholder, value, onChangeText, ...inputProps }) => {
  const isNarrow = useIsNarrowWindow();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputBox icon="search-outline" isFocused={isFocused}>
      <AppTextInput
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={isNarrow ? t`Search` : placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            size={20}
            label={t`Clear search`}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </InputBox>
  );
};

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});

export default SearchField;
