import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { formatCatchTimeAndLocation } from '../../domain/bites';
import { formatDistance } from '../../domain/distance';
import { joinDetails } from '../../domain/text';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppText from '../common/AppText';
import PinchZoom from '../common/PinchZoom';
import Weight from '../common/Weight';
import EmptyState from '../states/EmptyState';
import Photo from './Photo';

/**
 * Displays the whole photo of a bite above the details of the catch.
 * @param {object} bite - From `getBite`.
 */
const CatchPhoto = ({ bite }) => {
  const { clockFormat, distanceUnit } = useDisplayFormats();
  const [isMissing, setIsMissing] = useState(false);

  return (
    <>
      <View style={styles.photo}>
        {isMissing ? (
          <EmptyState title="Photo missing" message="Its file is no longer on this phone." />
        ) : (
          <PinchZoom>
            <Photo
              fileName={bite.photoFileName}
              contentFit="contain"
              onMissing={() => setIsMissing(true)}
              style={styles.photo}
            />
          </PinchZoom>
        )}
      </View>
      <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.detailsContent}>
        <Weight grams={bite.weightGrams} variant="numberLarge" />
        <AppText variant="title" role="heading">
          {bite.species}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {formatCatchTimeAndLocation(bite, clockFormat)}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {joinDetails([bite.bait, bite.hook, formatDistance(bite.distanceCm, distanceUnit)])}
        </AppText>
        {bite.comment !== '' && <AppText variant="bodySmall">{bite.comment}</AppText>}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: 0 },
  details: { flexGrow: 0, maxHeight: '36%' },
  detailsContent: { gap: spacing.xs, padding: spacing.lg },
});

export default CatchPhoto;
