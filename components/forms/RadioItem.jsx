import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import InputBox from './InputBox';

/**
 * Displays one outlined option of a radio group.
 * @param {string} title
 * @param {string} caption
 * @param {boolean} isSelected
 * @param {boolean} [hasError]
 * @param {function} onPress
 */
const RadioItem = ({ title, caption, isSelected, hasError, onPress }) => (
  <AppPressable
    role="radio"
    aria-label={title}
    aria-checked={isSelected}
    accessibilityHint={caption}
    onPress={onPress}
  >
    <InputBox isFocused={isSelected} hasError={hasError}>
      <AppIcon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'primary' : 'primaryText'}
      />
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
    </InputBox>
  </AppPressable>
);

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: spacing.md },
});

export default RadioItem;
