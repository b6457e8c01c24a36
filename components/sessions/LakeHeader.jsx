import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lakeColors } from '../../config/colors';
import { spacing } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

/**
 * Displays the app name and the Settings button on the sky color of `LakeScene`.
 * @param {function} onOpenSettings
 */
const LakeHeader = ({ onOpenSettings }) => {
  const { colorScheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const [backgroundColor] = lakeColors[colorScheme].sky;

  return (
    <View style={[styles.header, { backgroundColor, paddingTop: top + spacing.xs }]}>
      <Row variant="spread">
        <AppText variant="display" color="onHeader" role="heading">
          Rodwatch
        </AppText>
        <IconButton
          icon="settings-outline"
          label={t`Settings`}
          color="onHeader"
          onPress={onOpenSettings}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    // The overlap hides a seam at fractional pixel densities.
    marginBottom: -1,
    zIndex: 1,
  },
});

export default LakeHeader;
