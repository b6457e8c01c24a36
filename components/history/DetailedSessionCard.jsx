import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { formatDistance } from '../../domain/distance';
import { formatSessionDates } from '../../domain/sessions';
import { joinDetails } from '../../domain/text';
import { formatWeight } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useTheme } from '../../hooks/useTheme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';
import RodSummaryItem from '../rods/RodSummaryItem';
import SessionResult from '../sessions/SessionResult';
import PhotoStrip from './PhotoStrip';

const BiggestFishItem = ({ fish }) => {
  const { colors } = useTheme();
  const { weightUnit } = useDisplayFormats();
  const weight = formatWeight(fish.weightGrams, weightUnit);

  return (
    <Row
      variant="spread"
      accessible
      role="group"
      aria-label={`Biggest fish: ${fish.species}, ${weight}`}
      style={[styles.biggestFish, { backgroundColor: colors.primaryMuted }]}
    >
      <IconLabel icon="trophy" text={fish.species} variant="label" color="primaryText" />
      <AppText variant="subheading" color="primaryText">
        {weight}
      </AppText>
    </Row>
  );
};

/**
 * Displays a completed session with its photos, biggest fish and rods.
 * @param {object} session - From `listSessions` in the detailed view.
 * @param {function} onOpen - Receives the id of the session.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const DetailedSessionCard = ({ session, onOpen, onViewPhoto }) => {
  const { distanceUnit } = useDisplayFormats();

  return (
    <Card style={styles.card}>
      <AppPressable onPress={() => onOpen(session.id)}>
        <SplitRow trailing={<SessionResult session={session} />}>
          <AppText variant="heading" numberOfLines={2}>
            {session.name}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {joinDetails([formatSessionDates(session), session.location])}
          </AppText>
        </SplitRow>
      </AppPressable>
      {session.photos.length > 0 && (
        <PhotoStrip photos={session.photos} onViewPhoto={onViewPhoto} />
      )}
      {session.rods.length > 0 && (
        <AppPressable onPress={() => onOpen(session.id)} style={styles.details}>
          {session.biggestFish && <BiggestFishItem fish={session.biggestFish} />}
          {session.rods.map((rod) => (
            <RodSummaryItem
              key={rod.number}
              rod={rod}
              detail={formatDistance(rod.distanceCm, distanceUnit)}
            />
          ))}
        </AppPressable>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md },
  details: { justifyContent: 'center', gap: spacing.sm },
  biggestFish: { marginBottom: spacing.xs, padding: spacing.md, borderRadius: radii.control },
});

export default DetailedSessionCard;
