import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { formatDistance } from '../../domain/distance';
import { formatSessionDates } from '../../domain/sessions';
import { formatSpecies } from '../../domain/species';
import { joinDetails } from '../../domain/text';
import { formatWeight } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useTheme } from '../../hooks/useTheme';
import PersonalBestBadge from '../bites/PersonalBestBadge';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';
import Row from '../common/Row';
import SplitRow from '../common/SplitRow';
import RodSummaryItem from '../rods/RodSummaryItem';
import SessionResult from '../sessions/SessionResult';
import PhotoStrip from './PhotoStrip';

const BiggestFishItem = ({ fish, isPersonalBest }) => {
  const { colors } = useTheme();
  const { weightUnit } = useDisplayFormats();
  const species = formatSpecies(fish.species);
  const weight = formatWeight(fish.weightGrams, weightUnit);

  return (
    <Row
      variant="wrap"
      accessible
      role="group"
      aria-label={t`Biggest fish: ${species}, ${weight}`}
      accessibilityValue={isPersonalBest ? { text: t`Personal best` } : undefined}
      style={[styles.biggestFish, { backgroundColor: colors.primaryMuted }]}
    >
      <IconLabel icon="fish" text={species} variant="label" color="primaryText" />
      {isPersonalBest && <PersonalBestBadge variant="short" />}
      <AppText variant="subheading" color="primaryText" style={styles.weight}>
        {weight}
      </AppText>
    </Row>
  );
};

/**
 * Displays a completed session with its photos, biggest fish and the baits of each rod.
 * @param {object} session - From `listSessions` in the detailed view.
 * @param {string[]} personalBestIds
 * @param {function} onOpen - Receives the id of the session.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const DetailedSessionCard = ({ session, personalBestIds, onOpen, onViewPhoto }) => {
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
        <PhotoStrip
          photos={session.photos}
          personalBestIds={personalBestIds}
          onViewPhoto={onViewPhoto}
        />
      )}
      {session.baits.length > 0 && (
        <AppPressable onPress={() => onOpen(session.id)} style={styles.details}>
          {session.biggestFish && (
            <BiggestFishItem
              fish={session.biggestFish}
              isPersonalBest={personalBestIds.includes(session.biggestFish.biteId)}
            />
          )}
          {session.baits.map((rodBait) => (
            <RodSummaryItem
              key={`${rodBait.number}:${rodBait.bait}`}
              rod={rodBait}
              detail={formatDistance(rodBait.distanceCm, distanceUnit)}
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
  weight: { marginLeft: 'auto' },
});

export default DetailedSessionCard;
