import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import HeaderBackground from '../artwork/HeaderBackground';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

/**
 * Displays the fixed top of the session detail header.
 * @param {?string} title
 * @param {function} onBack
 * @param {function} onEdit
 */
const SessionToolbar = ({ title, onBack, onEdit }) => {
  const { top } = useSafeAreaInsets();

  return (
    <HeaderBackground style={[styles.toolbar, { paddingTop: top }]}>
      <IconButton icon="arrow-back" label={t`Back`} color="onHeader" onPress={onBack} />
      <AppText variant="heading" color="onHeader" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="create-outline" label={t`Edit session`} color="onHeader" onPress={onEdit} />
    </HeaderBackground>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    // The overlap hides a seam at fractional pixel densities.
    marginBottom: -1,
    zIndex: 1,
  },
  title: { flex: 1 },
});

export default SessionToolbar;
