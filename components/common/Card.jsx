import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

/** Displays a rounded block on the screen background. Other props go to `View`. */
const Card = ({ style, ...viewProps }) => {
  const { colors } = useTheme();

  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.card, boxShadow: shadows.card },
});

export default Card;
