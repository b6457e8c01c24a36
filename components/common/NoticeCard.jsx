import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import AppButton from './AppButton';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';
import SplitRow from './SplitRow';

/**
 * Stands in for a section of a screen that has no content.
 * @param {string} icon - An Ionicons name.
 * @param {string} title
 * @param {string} message
 * @param {object} [action] - `AppButton` props.
 */
const NoticeCard = ({ icon, title, message, action }) => (
  <Card style={styles.card}>
    <IconTile icon={icon} size="small" />
    <SplitRow
      minContentWidth={160}
      trailing={action && <AppButton variant="tonal" size="regular" {...action} />}
    >
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="detail" color="textMuted">
        {message}
      </AppText>
    </SplitRow>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});

export default NoticeCard;
