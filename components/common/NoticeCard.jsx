import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import Card from './Card';
import NoticeItem from './NoticeItem';

/** Stands in for a section of a screen that has no content. Its props go to `NoticeItem`. */
const NoticeCard = (noticeProps) => (
  <Card style={styles.card}>
    <NoticeItem {...noticeProps} />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});

export default NoticeCard;
