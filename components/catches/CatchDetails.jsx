import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCatchLines } from '../../domain/catches';
import { formatSpecies } from '../../domain/species';
import { formatWeight } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import LostBadge from '../bites/LostBadge';
import PersonalBestBadge from '../bites/PersonalBestBadge';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Weight from '../common/Weight';

// At 100% text size. It is equal for every catch, so that the photo above does not move on a swipe.
const HEIGHT = 190;

const LostFishRow = ({ weightGrams }) => {
  const { weightUnit } = useDisplayFormats();
  const weight = weightGrams === null ? null : formatWeight(weightGrams, weightUnit);

  return (
    <Row variant="wrap">
      <LostBadge />
      {weight && <AppText color="textMuted">{t`Estimated at ${weight}`}</AppText>}
    </Row>
  );
};

/**
 * Displays the weight, comment, time, location and setup of a catch.
 * @param {object} bite - From `listCatches`.
 * @param {boolean} isPersonalBest
 */
const CatchDetails = ({ bite, isPersonalBest }) => {
  const { fontScale } = useWindowDimensions();
  const lines = formatCatchLines(bite, useDisplayFormats());
  const scrollViewRef = useRef(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      // After a long comment, only the scroll indicator shows that the setup follows.
      indicatorStyle="white"
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={[styles.details, { height: HEIGHT * fontScale }]}
      contentContainerStyle={styles.content}
    >
      {bite.lost ? (
        <LostFishRow weightGrams={bite.weightGrams} />
      ) : (
        <Row variant="spread">
          <Weight grams={bite.weightGrams} variant="numberLarge" />
          {isPersonalBest && <PersonalBestBadge />}
        </Row>
      )}
      <AppText variant="title" role="heading">
        {formatSpecies(bite.species)}
      </AppText>
      {bite.comment !== '' && <AppText>{bite.comment}</AppText>}
      {lines.map((line, index) => (
        <AppText key={index} variant="bodySmall" color="textMuted">
          {line}
        </AppText>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  details: { flexGrow: 0, maxHeight: '36%' },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});

export default CatchDetails;
