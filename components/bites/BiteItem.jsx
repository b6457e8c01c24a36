import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { joinDetails } from '../../domain/text';
import { formatClockTime } from '../../domain/timeFormats';
import { formatWeight } from '../../domain/weight';
import { getCatchTime } from '../../domain/zonedTime';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useTheme } from '../../hooks/useTheme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Divider from '../common/Divider';
import SplitRow from '../common/SplitRow';
import Weight from '../common/Weight';
import Photo from './Photo';
import PhotoButton from './PhotoButton';

/**
 * Displays one row of the bite log. The rows of a day join to form one card.
 * @param {object} bite
 * @param {boolean} isFirst - The first bite of its day.
 * @param {boolean} isLast - The last bite of its day.
 * @param {function} onEdit - Receives the bite.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const BiteItem = ({ bite, isFirst, isLast, onEdit, onViewPhoto }) => {
  const { colors } = useTheme();
  const { clockFormat, weightUnit } = useDisplayFormats();
  const time = formatClockTime(getCatchTime(bite), clockFormat);
  const outcome = bite.lost ? 'lost' : formatWeight(bite.weightGrams, weightUnit);
  const hasPhoto = bite.photoFileName !== null;

  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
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
          aria-label={`${bite.species}, ${outcome}, ${time}, rod ${bite.rodNumber}`}
          accessibilityValue={{ text: joinDetails([bite.bait, bite.comment]) }}
          onPress={() => onEdit(bite)}
          style={styles.content}
        >
          {!hasPhoto && <Photo fileName={null} style={styles.thumbnail} />}
          <View style={styles.texts}>
            <SplitRow
              trailing={
                bite.lost ? (
                  <Badge variant="danger" label="Lost" />
                ) : (
                  <Weight grams={bite.weightGrams} />
                )
              }
            >
              <AppText variant="subheading" numberOfLines={2}>
                {bite.species}
              </AppText>
            </SplitRow>
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {joinDetails([time, `Rod ${bite.rodNumber}`, bite.bait])}
            </AppText>
            {bite.comment !== '' && <AppText variant="detail">{bite.comment}</AppText>}
          </View>
        </AppPressable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.md, paddingHorizontal: spacing.md },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  thumbnail: { width: 52, height: 52 },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, alignSelf: 'center', gap: 2 },
});

export default BiteItem;
