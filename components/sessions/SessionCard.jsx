import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatSessionDates } from '../../domain/sessions';
import Photo from '../bites/Photo';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';
import SplitRow from '../common/SplitRow';
import SessionResult from './SessionResult';

/**
 * Displays a completed session in brief.
 * @param {object} session - From `listSessions`.
 * @param {boolean} [showsBiggestWeight] - As for `SessionResult`.
 * @param {function} onOpen - Receives the id of the session.
 */
const SessionCard = ({ session, showsBiggestWeight, onOpen }) => (
  <AppPressable onPress={() => onOpen(session.id)}>
    <Card style={styles.card}>
      <View aria-hidden>
        <Photo fileName={session.coverPhotoFileName} style={styles.thumbnail} />
      </View>
      <SplitRow
        trailing={<SessionResult session={session} showsBiggestWeight={showsBiggestWeight} />}
      >
        <AppText variant="subheading" numberOfLines={2}>
          {session.name}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {formatSessionDates(session)}
        </AppText>
        <IconLabel icon="location-outline" text={session.location} />
      </SplitRow>
    </Card>
  </AppPressable>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: 60, height: 60 },
});

export default SessionCard;
