import { t } from '@lingui/core/macro';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import PersonalBestBadge from '../bites/PersonalBestBadge';
import PhotoButton from '../bites/PhotoButton';

// The partly visible third photo shows that the strip scrolls.
const MAX_VISIBLE_PHOTO_COUNT = 2.5;
const CARD_CONTENT_INSET = spacing.md + spacing.lg;

/**
 * Displays the photos of a session across a `DetailedSessionCard`.
 * @param {{biteId: string, fileName: string, species: string}[]} photos - At least one.
 * @param {string[]} personalBestIds
 * @param {function} onViewPhoto - Receives the id of the bite.
 */
const PhotoStrip = ({ photos, personalBestIds, onViewPhoto }) => {
  const stripWidth = useSafeAreaFrame().width - 2 * CARD_CONTENT_INSET;
  const visibleCount = Math.min(photos.length, MAX_VISIBLE_PHOTO_COUNT);
  const width = (stripWidth + spacing.sm) / visibleCount - spacing.sm;
  const photoStyle = { width, height: photos.length === 1 ? width / 2 : 100 };

  const renderPhoto = ({ item: { biteId, fileName, species } }) => {
    const isPersonalBest = personalBestIds.includes(biteId);
    return (
      <PhotoButton
        fileName={fileName}
        species={species}
        photoStyle={photoStyle}
        accessibilityValue={isPersonalBest ? { text: t`Personal best` } : undefined}
        onPress={() => onViewPhoto(biteId)}
      >
        {isPersonalBest && <PersonalBestBadge variant="corner" />}
      </PhotoButton>
    );
  };

  return (
    <FlatList
      horizontal
      data={photos}
      keyExtractor={(photo) => photo.biteId}
      initialNumToRender={3}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={renderPhoto}
    />
  );
};

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});

export default PhotoStrip;
