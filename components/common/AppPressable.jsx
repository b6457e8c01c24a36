import { Pressable, StyleSheet } from 'react-native';
import { opacities, sizes } from '../../config/theme';
import { acceptTap } from './doubleTapGuard';

/** The base of every control: a role, a 48 pt target, feedback and the double tap guard. */
const AppPressable = ({ role = 'button', disabled, style, onPress, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    onPress={(event) => acceptTap(event, pressableProps['aria-label']) && onPress()}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default AppPressable;
