import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';

/**
 * Displays a label above its children, and an error or a hint below them.
 * @param {string} [label]
 * @param {boolean} [isOptional] - Appends "(optional)" to the label.
 * @param {string} [errorText]
 * @param {string} [hint]
 */
const FieldFrame = ({ ref, label, isOptional = false, errorText, hint, children }) => (
  <View ref={ref} collapsable={false} style={styles.frame}>
    {label && (
      <AppText variant="label" style={styles.label}>
        {label}
        {isOptional && (
          <AppText variant="chip" color="textMuted">
            {` ${t`(optional)`}`}
          </AppText>
        )}
      </AppText>
    )}
    {children}
    {errorText && (
      <View accessible role="alert" aria-live="polite" style={styles.error}>
        <AppIcon name="alert-circle" size={16} color="dangerText" />
        <AppText variant="detail" color="dangerText" style={styles.errorText}>
          {errorText}
        </AppText>
      </View>
    )}
    {hint && (
      <AppText variant="detail" color="textMuted">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  label: { marginBottom: 2 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});

export default FieldFrame;
