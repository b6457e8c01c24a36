import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCatchTimeAndLocation } from '../../domain/bites';
import { ALL_TIME } from '../../domain/periods';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import HeaderBackground from '../artwork/HeaderBackground';
import Photo from '../bites/Photo';
import PhotoButton from '../bites/PhotoButton';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import Weight from '../common/Weight';

/**
 * Displays the biggest fish of a year.
 * @param {?object} fish - From `getYearSummary`; null when no fish was landed.
 * @param {number|string} year - A year, or ALL_TIME.
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const BiggestFishCard = ({ fish, year, onViewPhoto }) => {
  const { clockFormat } = useDisplayFormats();

  return (
    <Card style={styles.card}>
      {fish?.photoFileName ? (
        <PhotoButton
          fileName={fish.photoFileName}
          species={fish.species}
          photoStyle={styles.photo}
          onPress={() => onViewPhoto(fish.id)}
        />
      ) : (
        <Photo fileName={null} style={styles.placeholder} />
      )}
      <HeaderBackground style={styles.caption}>
        <Row variant="spread">
          <AppText variant="label" color="onHeaderMuted" role="heading">
            {`Biggest fish of ${year === ALL_TIME ? 'all time' : year}`}
          </AppText>
          {fish?.isPersonalBest && <Badge variant="accent" icon="trophy" label="Personal best" />}
        </Row>
        {fish ? (
          <>
            <Row variant="wrap" gap="md" style={styles.weightRow}>
              <Weight
                grams={fish.weightGrams}
                variant="numberLarge"
                color="onHeader"
                unitColor="onHeaderMuted"
              />
              <AppText variant="subheading" color="onHeader" style={styles.species}>
                {fish.species}
              </AppText>
            </Row>
            <AppText variant="bodySmall" color="onHeaderMuted">
              {formatCatchTimeAndLocation(fish, clockFormat)}
            </AppText>
          </>
        ) : (
          <AppText variant="headline" color="onHeader">
            No fish landed
          </AppText>
        )}
      </HeaderBackground>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  photo: { aspectRatio: 1.9, borderRadius: 0 },
  placeholder: { aspectRatio: 2.4, borderRadius: 0 },
  caption: { gap: spacing.xs, padding: spacing.lg },
  weightRow: { alignItems: 'baseline' },
  species: { flexShrink: 1 },
});

export default BiggestFishCard;
