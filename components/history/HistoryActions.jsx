import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppButton from '../common/AppButton';

/**
 * Displays the two buttons above the sessions.
 * @param {function} onFindCatch
 * @param {function} onAddPastSession
 */
const HistoryActions = ({ onFindCatch, onAddPastSession }) => {
  const buttonProps = { variant: 'tonal', size: 'regular', style: styles.button };

  return (
    <View style={styles.row}>
      <AppButton
        icon="search-outline"
        title={t`Find a catch`}
        onPress={onFindCatch}
        {...buttonProps}
      />
      <AppButton
        icon="add"
        title={t`Add past session`}
        onPress={onAddPastSession}
        {...buttonProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '42%', paddingHorizontal: spacing.sm },
});

export default HistoryActions;
