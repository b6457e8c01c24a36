import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import LakeScene from '../artwork/LakeScene';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import MessageBlock from '../common/MessageBlock';

/**
 * Invites the user to add the first rod of the active session.
 * @param {function} onAddRod
 */
const NoRodsCard = ({ onAddRod }) => {
  const hasLargeText = useHasLargeText();

  return (
    <Card style={styles.card}>
      {!hasLargeText && (
        <View style={styles.scene}>
          <LakeScene anchor="bottom" />
        </View>
      )}
      <View style={styles.body}>
        <MessageBlock
          title={t`No rods out yet`}
          message={t`Add up to four rods. Each gets its own recast timer.`}
        />
        <AppButton title={t`Add your first rod`} icon="add" onPress={onAddRod} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: spacing.xs, overflow: 'hidden' },
  scene: { aspectRatio: 1.8 },
  body: { padding: spacing.lg, gap: spacing.lg },
});

export default NoRodsCard;
