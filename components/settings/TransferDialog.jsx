import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import TaskProgressBar from '../common/TaskProgressBar';
import AppDialog from '../overlays/AppDialog';

/**
 * Displays one step of a task that reads or writes files. Other props go to `AppDialog`.
 * @param {string} title
 * @param {number} [percent] - The progress, while the transfer runs.
 * @param {{label: string, value: string}[]} [summaryRows]
 */
const TransferDialog = ({ title, percent, summaryRows, ...dialogProps }) => {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <AppDialog title={title} {...dialogProps}>
      {percent !== undefined && <TaskProgressBar percent={percent} />}
      {summaryRows && (
        <View style={[styles.summaryRows, { backgroundColor: colors.surfaceMuted }]}>
          {summaryRows.map(({ label, value }) => (
            <Row
              key={label}
              variant="spread"
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
            >
              <AppText variant="bodySmall" color="textMuted" style={styles.text}>
                {label}
              </AppText>
              <AppText variant="label" style={styles.text}>
                {value}
              </AppText>
            </Row>
          ))}
        </View>
      )}
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  summaryRows: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  text: { flexShrink: 1 },
});

export default TransferDialog;
