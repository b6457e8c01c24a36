import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { ALL_TIME } from '../../domain/periods';
import Card from '../common/Card';
import EmptyState from '../states/EmptyState';
import EffortTotals from './EffortTotals';

const formatTitle = ({ year, location }) => {
  if (location === null) {
    return year === ALL_TIME ? t`No bites logged yet.` : t`No bites logged in ${year}.`;
  }
  const locationName = location.name;
  return year === ALL_TIME
    ? t`No bites logged at ${locationName} yet.`
    : t`No bites logged at ${locationName} in ${year}.`;
};

/**
 * Fills Stats for a scope without a bite, below the totals of its sessions when it has any.
 * @param {object} scope
 * @param {object} effort - From `getEffortTotals`.
 */
const NoBitesState = ({ scope, effort }) => (
  <>
    {effort.sessionCount > 0 && (
      <Card style={styles.card}>
        <EffortTotals effort={effort} />
      </Card>
    )}
    <EmptyState
      title={formatTitle(scope)}
      message={t`Log a bite during a session to see your totals and what worked.`}
    />
  </>
);

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.md, marginTop: spacing.md },
});

export default NoBitesState;
