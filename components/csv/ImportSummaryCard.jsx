import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { describeSummary } from '../../domain/csv/importMessages';
import { formatInteger } from '../../domain/numbers';
import { getWeightParts } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SummaryRow from '../common/SummaryRow';

/**
 * Displays the totals of the bites that an import adds.
 * @param {object} summary - From `planImport`.
 */
const ImportSummaryCard = ({ summary }) => {
  const { weightUnit } = useDisplayFormats();
  const { biteCount, sessionCount, biggestWeightGrams } = summary;
  const biggestParts =
    biggestWeightGrams === null ? [{ value: '–' }] : getWeightParts(biggestWeightGrams, weightUnit);

  return (
    <Card style={styles.card}>
      <SummaryRow
        items={[
          {
            label: t`Bites`,
            caption: plural(biteCount, { one: 'Bite', other: 'Bites' }),
            parts: [{ value: formatInteger(biteCount) }],
          },
          {
            label: t`Sessions`,
            caption: plural(sessionCount, { one: 'Session', other: 'Sessions' }),
            parts: [{ value: formatInteger(sessionCount) }],
          },
          { label: t`Biggest fish`, parts: biggestParts },
        ]}
      />
      <AppText variant="caption" color="textMuted">
        {describeSummary(summary)}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});

export default ImportSummaryCard;
