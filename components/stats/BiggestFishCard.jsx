import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCatchTimeAndLocation } from '../../domain/bites';
import { ALL_TIME } from '../../domain/periods';
import { formatSpecies } from '../../domain/species';
import { joinDetails } from '../../domain/text';
import { formatWeight } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import HeaderBackground from '../artwork/HeaderBackground';
import PersonalBestBadge from '../bites/PersonalBestBadge';
import Photo from '../bites/Photo';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import Weight from '../common/Weight';

const FishButton = ({ title, fish, isPersonalBest }) => {
  const { clockFormat, weightUnit } = useDisplayFormats();
  const { openCatch } = useNavigationActions();
  const speciesName = formatSpecies(fish.species);
  const timeAndLocation = formatCatchTimeAndLocation(fish, clockFormat);

  return (
    <AppPressable
      aria-label={joinDetails([
        title,
        formatWeight(fish.weightGrams, weightUnit),
        speciesName,
        isPersonalBest && t`Personal best`,
        timeAndLocation,
      ])}
      onPress={() => openCatch(fish.id)}
    >
      <Photo
        fileName={fish.photoFileName}
        style={fish.photoFileName === null ? styles.placeholder : styles.photo}
      />
      <HeaderBackground style={styles.caption}>
        <Row variant="spread">
          <AppText variant="label" color="onHeaderMuted">
            {title}
          </AppText>
          {isPersonalBest && <PersonalBestBadge />}
        </Row>
        <Row variant="wrap" gap="md" style={styles.weightRow}>
          <Weight
            grams={fish.weightGrams}
            variant="numberLarge"
            color="onHeader"
            unitColor="onHeaderMuted"
          />
          <AppText variant="subheading" color="onHeader" style={styles.species}>
            {speciesName}
          </AppText>
        </Row>
        <AppText variant="bodySmall" color="onHeaderMuted">
          {timeAndLocation}
        </AppText>
      </HeaderBackground>
    </AppPressable>
  );
};

const NoFishLanded = ({ title }) => (
  <>
    <Photo fileName={null} style={styles.placeholder} />
    <HeaderBackground style={styles.caption}>
      <AppText variant="label" color="onHeaderMuted" role="heading">
        {title}
      </AppText>
      <AppText variant="headline" color="onHeader">{t`No fish landed`}</AppText>
    </HeaderBackground>
  </>
);

/**
 * Displays the biggest fish of a year, and opens it in the catch viewer.
 * @param {?object} fish - From `getYearSummary`; null when no fish was landed.
 * @param {number|string} year - A year, or ALL_TIME.
 * @param {boolean} isPersonalBest
 */
const BiggestFishCard = ({ fish, year, isPersonalBest }) => {
  const title = year === ALL_TIME ? t`Biggest fish of all time` : t`Biggest fish of ${year}`;

  return (
    <Card style={styles.card}>
      {fish ? (
        <FishButton title={title} fish={fish} isPersonalBest={isPersonalBest} />
      ) : (
        <NoFishLanded title={title} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  photo: { aspectRatio: 2.1, borderRadius: 0 },
  placeholder: { aspectRatio: 2.4, borderRadius: 0 },
  caption: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  weightRow: { alignItems: 'baseline' },
  species: { flexShrink: 1 },
});

export default BiggestFishCard;
