import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatOutcome } from '../../domain/catches';
import { formatSpecies } from '../../domain/species';
import { joinDetails } from '../../domain/text';
import { formatClockTime } from '../../domain/timeFormats';
import { getCatchTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Weight from '../common/Weight';
import LostBadge from './LostBadge';
import Photo from './Photo';
import PhotoButton from './PhotoButton';
import SpeciesRow from './SpeciesRow';

/**
 * Displays one bite of the bite log.
 * @param {object} bite
 * @param {boolean} isPersonalBest
 * @param {function} onEdit - Receives the bite.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const BiteItem = ({ bite, isPersonalBest, onEdit, onViewPhoto }) => {
  const { clockFormat, weightUnit } = useDisplayFormats();
  const { rodNumber, bait, comment } = bite;
  const species = formatSpecies(bite.species);
  const time = bite.hasTime && formatClockTime(getCatchTime(bite), clockFormat);
  const nameParts = [species, formatOutcome(bite, weightUnit), time, t`rod ${rodNumber}`];
  const hasPhoto = bite.photoFileName !== null;

  return (
    <View style={styles.row}>
      {hasPhoto && (
        <PhotoButton
          fileName={bite.photoFileName}
          species={bite.species}
          photoStyle={styles.thumbnail}
          onPress={() => onViewPhoto(bite.id)}
        />
      )}
      <AppPressable
        aria-label={nameParts.filter(Boolean).join(', ')}
        accessibilityValue={{
          text: joinDetails([isPersonalBest && t`Personal best`, bait, comment]),
        }}
        onPress={() => onEdit(bite)}
        style={styles.content}
      >
        {!hasPhoto && <Photo fileName={null} style={styles.thumbnail} />}
        <View style={styles.texts}>
          <SpeciesRow
            name={species}
            isPersonalBest={isPersonalBest}
            trailing={bite.lost ? <LostBadge /> : <Weight grams={bite.weightGrams} />}
          />
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {joinDetails([time, t`Rod ${rodNumber}`, bait])}
          </AppText>
          {comment !== '' && <AppText variant="detail">{comment}</AppText>}
        </View>
      </AppPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52 },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, alignSelf: 'center', gap: 2 },
});

export default BiteItem;
