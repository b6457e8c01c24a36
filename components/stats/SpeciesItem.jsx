import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { formatLandedCount } from '../../domain/rateFormats';
import { formatSpecies } from '../../domain/species';
import { SPECIES_DIMENSION } from '../../domain/statsGroups';
import { joinDetails } from '../../domain/text';
import { formatWeight } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import Photo from '../bites/Photo';
import SpeciesRow from '../bites/SpeciesRow';
import AppIcon from '../common/AppIcon';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Weight from '../common/Weight';

const Thumbnail = ({ fish, speciesName }) => {
  const { openCatch } = useNavigationActions();

  return (
    <AppPressable aria-label={t`View best: ${speciesName}`} onPress={() => openCatch(fish.id)}>
      <Photo fileName={fish.photoFileName} style={styles.thumbnail} />
    </AppPressable>
  );
};

/**
 * Displays one species. Its thumbnail opens its biggest fish, and the rest opens its catches.
 * @param {object} species - From `listSpecies`.
 * @param {object} scope
 * @param {boolean} isPersonalBest - Whether its biggest fish in `scope` is that of the whole log.
 */
const SpeciesItem = ({ species, scope, isPersonalBest }) => {
  const { weightUnit } = useDisplayFormats();
  const { openCatches } = useNavigationActions();
  const isNarrow = useIsNarrowWindow();
  const { key, landedCount, totalWeightGrams, biggestFish } = species;
  const name = formatSpecies(species.name);
  const averageWeight = formatWeight(totalWeightGrams / landedCount, weightUnit);
  const detail = joinDetails([formatLandedCount(landedCount), t`average ${averageWeight}`]);

  return (
    <View style={styles.item}>
      <Thumbnail fish={biggestFish} speciesName={name} />
      <AppPressable
        aria-label={joinDetails([
          name,
          formatWeight(biggestFish.weightGrams, weightUnit),
          isPersonalBest && t`Personal best`,
          detail,
        ])}
        onPress={() =>
          openCatches({ ...scope, group: { dimension: SPECIES_DIMENSION, key, name } })
        }
        style={styles.content}
      >
        <SpeciesRow
          name={name}
          isPersonalBest={isPersonalBest}
          trailing={<Weight grams={biggestFish.weightGrams} />}
        >
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </SpeciesRow>
        {!isNarrow && <AppIcon name="chevron-forward" size={16} color="textMuted" />}
      </AppPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default SpeciesItem;
