import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import AppPressable from '../common/AppPressable';
import Badge from '../common/Badge';

// The touch target reaches up over the countdown, so the card keeps its height.
const OVERLAP_HEIGHT = 28;

/**
 * Displays "Undo recast" in the place of a rod's `TimerBadge`.
 * @param {number} rodNumber
 * @param {function} onPress
 */
const UndoButton = ({ rodNumber, onPress }) => (
  <AppPressable
    aria-label={t`Undo recast of rod ${rodNumber}`}
    onPress={onPress}
    style={styles.target}
  >
    <Badge variant="action" icon="arrow-undo" label={t`Undo recast`} />
  </AppPressable>
);

const styles = StyleSheet.create({
  target: { marginTop: -OVERLAP_HEIGHT, paddingTop: OVERLAP_HEIGHT },
});

export default UndoButton;
