import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCatchTimeAndLocation } from '../../domain/bites';
import { formatSpecies } from '../../domain/species';
import { joinDetails } from '../../domain/text';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import Photo from '../bites/Photo';
import SpeciesRow from '../bites/SpeciesRow';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Row from '../common/Row';
import Weight from '../common/Weight';

/**
 * Displays a bite as the import has read it.
 * @param {object} bite - One of the `firstBites` of a plan.
 */
const PreviewBiteItem = ({ bite }) => {
  const { clockFormat } = useDisplayFormats();

  return (
    <Row gap="md" accessible style={styles.item}>
      <Photo fileName={null} style={styles.thumbnail} />
      <SpeciesRow
        name={formatSpecies(bite.species)}
        trailing={
          bite.lost ? (
            <Badge variant="danger" label={t`Lost`} />
          ) : (
            <Weight grams={bite.weightGrams} />
          )
        }
      >
        <AppText variant="caption" color="textMuted">
          {joinDetails([formatCatchTimeAndLocation(bite, clockFormat), bite.swim])}
        </AppText>
      </SpeciesRow>
    </Row>
  );
};

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.md },
  thumbnail: { width: 44, height: 44 },
});

export default PreviewBiteItem;
