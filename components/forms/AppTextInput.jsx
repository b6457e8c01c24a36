import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fonts, sizes, spacing, typography } from '../../config/theme';
import { FormContainerContext } from '../../context/FormContainerContext';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';

/**
 * Displays a borderless text input for an `InputBox`. Other props go to `TextInput`.
 * @param {string} label - The accessible name.
 * @param {string} [unit] - Text after the input.
 */
const AppTextInput = ({ label, unit, style, ...inputProps }) => {
  const InputComponent = useContext(FormContainerContext)?.InputComponent ?? TextInput;
  const { colorScheme, colors } = useTheme();

  return (
    <>
      <InputComponent
        aria-label={label}
        accessibilityHint={unit}
        returnKeyType="done"
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.text }, style]}
        {...inputProps}
      />
      {unit && (
        <AppText color="textMuted" aria-hidden>
          {unit}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});

export default AppTextInput;
