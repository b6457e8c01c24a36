import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../config/theme';
import { formatOutcome } from '../../domain/catches';
import { formatSpecies } from '../../domain/species';
import { joinDetails } from '../../domain/text';
import { formatCalendarDate } from '../../domain/timeFormats';
import { getCatchTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import LostBadge from '../bites/LostBadge';
import PersonalBestBadge from '../bites/PersonalBestBadge';
import Photo from '../bites/Photo';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import Weight from '../common/Weight';

/**
 * Displays one fish in the grid of Catches.
 * @param {object} bite - From `listCatches`.
 * @param {boolean} isPersonalBest
 * @param {number} width
 * @param {function} onOpen - Receives the id of the bite.
 */
const CatchCard = ({ bite, isPersonalBest, width, onOpen }) => {
  const { weightUnit } = useDisplayFormats();
  const isNarrow = useIsNarrowWindow();
  const species = formatSpecies(bite.species);
  const date = formatCalendarDate(getCatchTime(bite));

  return (
    <AppPressable
      aria-label={[species, formatOutcome(bite, weightUnit), date, bite.location].join(', ')}
      accessibilityValue={isPersonalBest ? { text: t`Personal best` } : undefined}
      onPress={() => onOpen(bite.id)}
      style={{ width }}
    >
      <Card style={styles.card}>
        <Photo fileName={bite.photoFileName} silhouetteInset="26%" style={styles.photo} />
        <View style={styles.texts}>
          {bite.lost ? (
            <Row style={styles.lostRow}>
              <LostBadge />
            </Row>
          ) : (
            <Weight grams={bite.weightGrams} />
          )}
          <AppText variant="label" numberOfLines={2}>
            {species}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={isNarrow ? 2 : 1}>
            {isNarrow ? `${date}\n${bite.location}` : joinDetails([date, bite.location])}
          </AppText>
        </View>
        {isPersonalBest && <PersonalBestBadge variant="corner" />}
      </Card>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden' },
  photo: { aspectRatio: 1.5, borderRadius: 0 },
  texts: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  lostRow: { minHeight: typography.numberSmall.lineHeight },
});

export default CatchCard;
