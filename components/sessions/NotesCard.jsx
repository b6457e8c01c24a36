import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';

/**
 * Displays the notes of a completed session, or invites the first.
 * @param {string} notes
 * @param {function} onEdit
 */
const NotesCard = ({ notes, onEdit }) => {
  const hasNotes = notes !== '';
  const title = hasNotes ? t`Notes` : t`Add notes`;

  return (
    <AppPressable aria-label={title} accessibilityValue={{ text: notes }} onPress={onEdit}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          {hasNotes && <AppText variant="bodySmall">{notes}</AppText>}
        </View>
        <AppIcon name="create-outline" size={20} color="primaryText" />
      </Card>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});

export default NotesCard;
