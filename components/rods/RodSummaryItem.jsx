import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { formatBait } from '../../domain/rods';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Row from '../common/Row';

/**
 * Displays a rod on one line.
 * @param {{number: number, bait: string}} rod
 * @param {string} detail - Text at the end of the line.
 */
const RodSummaryItem = ({ rod, detail }) => {
  const rodNumber = rod.number;

  return (
    <Row accessible>
      <Badge variant="primary" label={t`Rod ${rodNumber}`} />
      <Row variant="spread" style={styles.texts}>
        <AppText variant="bodySmall" numberOfLines={1} style={styles.bait}>
          {formatBait(rod)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
  bait: { flexShrink: 1 },
});

export default RodSummaryItem;
