import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Card from '../common/Card';
import NoticeCard from '../common/NoticeCard';
import SectionHeading from '../common/SectionHeading';
import QueryPlaceholder from '../states/QueryPlaceholder';
import SessionTotals from './SessionTotals';

/**
 * Displays the totals of the active session and the heading of its bite log.
 * @param {object} logQuery - The result of `useSessionLog`.
 */
const ActiveLogSummary = ({ logQuery }) => {
  if (!logQuery.data) {
    return (
      <View style={styles.summary}>
        <QueryPlaceholder
          variant="section"
          query={logQuery}
          errorTitle={t`Could not load the bite log`}
          loadingLabel={t`Loading the bite log`}
        />
      </View>
    );
  }
  const { totals } = logQuery.data;

  return (
    <View style={styles.summary}>
      {totals.biteCount > 0 && (
        <Card>
          <SessionTotals totals={totals} />
        </Card>
      )}
      <SectionHeading title={t`Bite log`} />
      {totals.biteCount === 0 && (
        <NoticeCard
          icon="fish-outline"
          title={t`No bites yet`}
          message={t`When an alarm goes, tap Log bite on that rod.`}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.md },
});

export default ActiveLogSummary;
