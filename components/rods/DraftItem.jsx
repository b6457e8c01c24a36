import { t } from '@lingui/core/macro';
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
  const { rodNumber } = draft;
  const clockTime = formatClockTime(getCatchTime(draft), clockFormat);

  return (
    <View style={styles.item}>
      <Divider />
      <AppPressable
        aria-label={t`Finish bite from ${clockTime} on rod ${rodNumber}`}
        onPress={() => onPress(draft)}
        style={styles.row}
      >
        <AppIcon name="scale-outline" color="primaryText" />
        <AppText
          variant="chip"
          style={styles.label}
        >{t`Unfinished bite from ${clockTime}`}</AppText>
        <AppText variant="label" color="primaryText">
          {t({ message: 'Finish', context: 'complete an unfinished bite' })}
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
