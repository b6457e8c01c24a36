import { Pressable, StyleSheet } from 'react-native';
import { opacities, sizes } from '../../config/theme';

/** The base of every control: a role, a 48 pt target, and pressed and disabled feedback. */
const AppPressable = ({ role = 'button', disabled, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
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
