import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatInteger } from '../../domain/numbers';
import { joinDetails, getCountParts } from '../../domain/text';
import { formatWeight } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import Quantity from '../common/Quantity';
import SplitRow from '../common/SplitRow';

const describeLandedFish = ({ landedCount, totalWeightGrams, biggestWeightGrams }, weightUnit) => {
  if (landedCount === 0) {
    return 'None landed';
  }
  return joinDetails([
    `${formatInteger(landedCount)} landed`,
    formatWeight(totalWeightGrams, weightUnit),
    `best ${formatWeight(biggestWeightGrams, weightUnit)}`,
  ]);
};

/**
 * Displays the results of one bait, hook, distance band or location.
 * @param {string} name
 * @param {object} tactic - From `listTactics`.
 * @param {number} maxBiteCount - The bite count that fills the bar.
 */
const TacticItem = ({ name, tactic, maxBiteCount }) => {
  const { weightUnit } = useDisplayFormats();
  const { biteCount } = tactic;
  const countParts = getCountParts(biteCount, 'bite');

  return (
    <View accessible style={styles.item}>
      <SplitRow trailing={<Quantity variant="label" parts={countParts} />}>
        <AppText variant="label">{name}</AppText>
      </SplitRow>
      <ProgressBar fraction={biteCount / maxBiteCount} />
      <AppText variant="caption" color="textMuted">
        {describeLandedFish(tactic, weightUnit)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
});

export default TacticItem;
