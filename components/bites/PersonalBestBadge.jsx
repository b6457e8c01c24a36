import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Badge from '../common/Badge';

/**
 * Marks the heaviest fish of its species.
 * @param {'full'|'short'|'corner'} [variant] - "short" is the abbreviation, and "corner" puts that
 *   over the top left corner of the parent.
 */
const PersonalBestBadge = ({ variant = 'full' }) => {
  const label =
    variant === 'full' ? t`Personal best` : t({ message: 'PB', context: 'personal best' });
  const badge = <Badge variant="accent" icon="trophy" label={label} />;

  return variant === 'corner' ? <View style={styles.corner}>{badge}</View> : badge;
};

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});

export default PersonalBestBadge;
