import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatDistanceAndInterval } from '../../domain/rods';
import { joinDetails } from '../../domain/text';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import Card from '../common/Card';
import SwitchItem from '../common/SwitchItem';
import RodSummaryItem from '../rods/RodSummaryItem';

/**
 * Offers to start a session with the rods last used at its location.
 * @param {object[]} rods
 * @param {boolean} value
 * @param {function} onChange - Receives the new value.
 */
const PreviousRodsCard = ({ rods, value, onChange }) => {
  const { distanceUnit } = useDisplayFormats();

  return (
    <Card style={styles.card}>
      <SwitchItem label={t`Use rods from last time here`} value={value} onChange={onChange} />
      {rods.map((rod) => (
        <RodSummaryItem
          key={rod.id}
          rod={rod}
          variant="stacked"
          detail={joinDetails([rod.spot, formatDistanceAndInterval(rod, distanceUnit)])}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
});

export default PreviousRodsCard;
