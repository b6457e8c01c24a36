import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTheme } from '../../hooks/useTheme';
import IconTile from '../common/IconTile';
import CarpSilhouette from './CarpSilhouette';
import Contours from './Contours';

/**
 * Draws the round illustration of the empty and error states.
 * @param {boolean} hasAlert - Adds an alert icon.
 */
const CarpEmblem = ({ hasAlert }) => {
  const { colors } = useTheme();
  const diameter = useIsNarrowWindow() ? 120 : 168;

  return (
    <View style={{ width: diameter, height: diameter }}>
      <View style={[styles.circle, { backgroundColor: colors.primaryMuted }]}>
        <Contours viewBox="225 -45 195 195" opacity={0.35} />
      </View>
      <View style={styles.carp}>
        <CarpSilhouette color="primary" />
      </View>
      {hasAlert && (
        <View style={styles.alert}>
          <IconTile icon="alert" variant="danger" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { flex: 1, overflow: 'hidden', borderRadius: radii.round },
  carp: { ...StyleSheet.absoluteFill, left: '16%', right: '16%' },
  alert: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs },
});

export default CarpEmblem;
