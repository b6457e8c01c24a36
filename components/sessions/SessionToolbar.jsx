import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import HeaderBackground from '../artwork/HeaderBackground';
import IconButton from '../common/IconButton';

/**
 * Displays the fixed top of the session detail header.
 * @param {function} onBack
 * @param {function} onEdit
 */
const SessionToolbar = ({ onBack, onEdit }) => {
  const { top } = useSafeAreaInsets();

  return (
    <HeaderBackground style={[styles.toolbar, { paddingTop: top }]}>
      <IconButton icon="arrow-back" label="Back" color="onHeader" onPress={onBack} />
      <IconButton icon="create-outline" label="Edit session" color="onHeader" onPress={onEdit} />
    </HeaderBackground>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    // The overlap hides a seam at fractional pixel densities.
    marginBottom: -1,
    zIndex: 1,
  },
});

export default SessionToolbar;
