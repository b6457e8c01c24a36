import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { formatBait } from '../../domain/rods';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Row from '../common/Row';

/**
 * Displays the number and bait of a rod.
 * @param {{number: number, bait: string}} rod
 * @param {string} detail
 * @param {'inline'|'stacked'} [variant] - Whether `detail` is beside the bait or below it.
 */
const RodSummaryItem = ({ rod, detail, variant = 'inline' }) => {
  const rodNumber = rod.number;

  return (
    <Row accessible>
      <Badge variant="primary" label={t`Rod ${rodNumber}`} />
      <Row variant="spread" style={styles.texts}>
        <AppText variant="bodySmall" numberOfLines={1} style={styles.bait}>
          {formatBait(rod)}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          style={variant === 'stacked' && styles.fullWidth}
        >
          {detail}
        </AppText>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
  bait: { flexShrink: 1 },
  fullWidth: { width: '100%' },
});

export default RodSummaryItem;
