import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Row from './Row';

/**
 * Displays a value before and after a change.
 * @param {string} previousText
 * @param {string} newText
 */
const ChangeItem = ({ previousText, newText }) => {
  const { colors } = useTheme();

  return (
    <Row
      accessible
      role="group"
      aria-label={t`From ${previousText} to ${newText}`}
      variant="wrap"
      style={[styles.item, { backgroundColor: colors.surfaceMuted }]}
    >
      <AppText variant="chip" color="textMuted" style={styles.text}>
        {previousText}
      </AppText>
      <AppIcon name="arrow-forward" size={16} color="textMuted" />
      <AppText variant="label" style={styles.text}>
        {newText}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  item: {
    justifyContent: 'center',
    rowGap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});

export default ChangeItem;
