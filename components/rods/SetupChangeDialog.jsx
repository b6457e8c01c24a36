import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatDistance } from '../../domain/distance';
import { joinDetails } from '../../domain/text';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import ChangeItem from '../common/ChangeItem';
import AppDialog from '../overlays/AppDialog';

/**
 * Asks whether an edit to a rod of a completed session also changes its casts and bites.
 * @param {object} affectedRecords - From `findAffectedRecords`.
 * @param {function} onConfirm - Receives `{ includesEarlierRecords }`.
 * @param {function} onCancel
 */
const SetupChangeDialog = ({ affectedRecords, onConfirm, onCancel }) => {
  const { changes, castCount, biteCount } = affectedRecords;
  const { distanceUnit } = useDisplayFormats();
  const recordCounts = joinDetails([
    castCount > 0 && plural(castCount, { one: '# cast', other: '# casts' }),
    biteCount > 0 && plural(biteCount, { one: '# bite', other: '# bites' }),
  ]);

  const formatValue = (field, value) =>
    (field === 'distanceCm' ? formatDistance(value, distanceUnit) : value) || t`Not noted`;

  return (
    <AppDialog
      icon="swap-horizontal"
      title={t`Change its casts and bites too?`}
      message={t`Logged on this rod with what you’re replacing: ${recordCounts}`}
      actions={[
        { title: t`Change them too`, onPress: () => onConfirm({ includesEarlierRecords: true }) },
        {
          title: t`Change only the rod`,
          variant: 'tonal',
          onPress: () => onConfirm({ includesEarlierRecords: false }),
        },
        { title: t`Keep editing`, variant: 'neutral', onPress: onCancel },
      ]}
      onDismiss={onCancel}
    >
      <View style={styles.changes}>
        {changes.map(({ field, previousValue, value }) => (
          <ChangeItem
            key={field}
            previousText={formatValue(field, previousValue)}
            newText={formatValue(field, value)}
          />
        ))}
      </View>
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  changes: { gap: spacing.sm },
});

export default SetupChangeDialog;
