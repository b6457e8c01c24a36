import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatBait, formatDistanceAndInterval } from '../../domain/rods';
import { formatCount, joinDetails } from '../../domain/text';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import SplitRow from '../common/SplitRow';

/**
 * Displays a rod of a completed session.
 * @param {object} rod
 * @param {number} biteCount
 * @param {function} onPress - Receives the rod.
 */
const RodItem = ({ rod, biteCount, onPress }) => {
  const { distanceUnit } = useDisplayFormats();
  const details = joinDetails([rod.hook, formatDistanceAndInterval(rod, distanceUnit)]);
  const biteCountText = formatCount(biteCount, 'bite');

  return (
    <AppPressable
      aria-label={`Edit rod ${rod.number}`}
      accessibilityValue={{ text: joinDetails([rod.bait, details, biteCountText]) }}
      onPress={() => onPress(rod)}
      style={styles.row}
    >
      <Badge variant="primary" label={`Rod ${rod.number}`} />
      <SplitRow
        trailing={
          <AppText variant="detail" color="textMuted">
            {biteCountText}
          </AppText>
        }
      >
        <AppText variant="subheading">{formatBait(rod)}</AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
      </SplitRow>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});

export default RodItem;
