import { StyleSheet, View } from 'react-native';
import { darkColors } from '../../config/colors';
import { shadows, sizes, spacing } from '../../config/theme';
import { Appearance } from '../../domain/appearance';
import AppButton from '../common/AppButton';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';
import ThemeProvider from '../common/ThemeProvider';

const VARIANT_ICONS = {
  success: { name: 'checkmark-circle', color: 'successText' },
  info: { name: 'information-circle', color: 'primaryText' },
  error: { name: 'alert-circle', color: 'dangerText' },
};

/**
 * Displays a floating message. It is dark in both themes, to stand out from the cards behind it.
 * Without an action it lets touches through, so it never blocks a rod's buttons.
 * @param {'success'|'info'|'error'} variant
 * @param {string} title
 * @param {string} [message]
 * @param {string} [icon] - An Ionicons name that replaces the variant's icon.
 * @param {{label: string, onPress: function}} [action]
 */
const ToastCard = ({ variant, title, message, icon, action }) => {
  const { name, color } = VARIANT_ICONS[variant];

  return (
    <ThemeProvider appearance={Appearance.DARK}>
      <Card style={[styles.card, !action && styles.inert]}>
        <Row gap="md" style={styles.row}>
          <AppIcon name={icon ?? name} size={24} color={color} />
          <SplitRow
            minContentWidth={100}
            trailing={
              action && (
                <AppButton
                  variant="text"
                  size="compact"
                  title={action.label}
                  onPress={action.onPress}
                />
              )
            }
          >
            <View accessible style={styles.texts}>
              <AppText variant="subheading">{title}</AppText>
              {message && (
                <AppText variant="bodySmall" color="textMuted">
                  {message}
                </AppText>
              )}
            </View>
          </SplitRow>
        </Row>
      </Card>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: darkColors.inputBorder,
    backgroundColor: darkColors.surfaceMuted,
    boxShadow: shadows.raised,
  },
  row: { minHeight: sizes.touchTarget },
  texts: { gap: 2, paddingVertical: spacing.sm },
  inert: { pointerEvents: 'none' },
});

export default ToastCard;
