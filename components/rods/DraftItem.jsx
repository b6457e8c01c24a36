import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatClockTime } from '../../domain/timeFormats';
import { getCatchTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Divider from '../common/Divider';

/**
 * Displays an unfinished bite at the bottom of its rod card.
 * @param {object} draft
 * @param {function} onPress - Receives the draft.
 */
const DraftItem = ({ draft, onPress }) => {
  const { clockFormat } = useDisplayFormats();
  const time = formatClockTime(getCatchTime(draft), clockFormat);

  return (
    <View style={styles.item}>
      <Divider />
      <AppPressable
        aria-label={`Finish bite from ${time} on rod ${draft.rodNumber}`}
        onPress={() => onPress(draft)}
        style={styles.row}
      >
        <AppIcon name="scale-outline" color="primaryText" />
        <AppText variant="chip" style={styles.label}>{`Unfinished bite from ${time}`}</AppText>
        <AppText variant="label" color="primaryText">
          Finish
        </AppText>
      </AppPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { marginBottom: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});

export default DraftItem;
