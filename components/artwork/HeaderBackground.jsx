import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import Contours from './Contours';

/**
 * Displays its children on the deep-water gradient, where text uses the `onHeader` colors.
 * @param {number} [contourOffset] - The height of a HeaderBackground directly above this one, whose
 *   contours this one continues.
 */
const HeaderBackground = ({ contourOffset = 0, style, children }) => {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={[{ backgroundColor: colors.headerEnd }, style]}>
      <View aria-hidden style={styles.artwork}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.headerStart} />
              <Stop offset={1} stopColor={colors.headerEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
        <View style={[styles.contours, { top: -contourOffset }]}>
          <Contours />
        </View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  artwork: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  contours: { position: 'absolute', width: '100%', aspectRatio: 390 / 260 },
});

export default HeaderBackground;
