import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/**
 * Stands in for an empty section of a screen.
 * @param {string} icon - An Ionicons name.
 * @param {string} title
 * @param {string} message
 */
const NoticeCard = ({ icon, title, message }) => (
  <Card accessible style={styles.card}>
    <IconTile icon={icon} size="small" />
    <View style={styles.texts}>
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="detail" color="textMuted">
        {message}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});

export default NoticeCard;
