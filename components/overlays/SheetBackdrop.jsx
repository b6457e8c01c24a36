import { t } from '@lingui/core/macro';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { acceptTap } from '../common/doubleTapGuard';

/**
 * Dims the screen behind a sheet, and takes its touches.
 * @param {object} sheetIndex - A shared value, from -1 off screen to 0 when open.
 * @param {function} onPress
 */
const SheetBackdrop = ({ sheetIndex, onPress }) => {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, sheetIndex.get() + 1) }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, opacityStyle]}
    >
      <Pressable
        role="button"
        aria-label={t`Close sheet`}
        onPress={(event) => acceptTap(event) && onPress()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
};

export default SheetBackdrop;
