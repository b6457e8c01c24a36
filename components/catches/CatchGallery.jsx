import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '../../config/theme';
import GalleryPhoto from './GalleryPhoto';

// The displayed photo and its two neighbors.
const MOUNTED_PHOTO_COUNT = 3;
// Also the scale after a double tap.
const MAX_SCALE = 4;

// Each render of `Gallery` resets its zoom and cancels a swipe. So its data is one empty slot for
// each match, and what changes while the user swipes reaches the pages through this context.
const GalleryContext = createContext(null);

const GalleryPage = ({ index }) => {
  const { catches, displayedIndex, size } = useContext(GalleryContext);
  const bite = catches[index];

  return (
    <View aria-hidden={index !== displayedIndex}>
      {bite && (
        <GalleryPhoto key={bite.photoFileName} fileName={bite.photoFileName} maxSize={size} />
      )}
    </View>
  );
};

const renderPage = (_slot, index) => <GalleryPage index={index} />;

/**
 * Displays the photo of one of `catches`, with swipe, pinch, double tap and pan.
 * @param {object[]} catches - The loaded part of the list.
 * @param {number} matchCount - The length of the whole list.
 * @param {number} index
 * @param {function} onChangeIndex - Must be stable: `Gallery` keeps the first one that it receives.
 */
const CatchGallery = ({ catches, matchCount, index, onChangeIndex }) => {
  const galleryRef = useRef(null);
  const galleryIndexRef = useRef(index);
  const [initialIndex] = useState(index);
  const [size, setSize] = useState(null);

  useEffect(() => {
    // Setting the index that a swipe has just reported would interrupt the next swipe.
    if (index !== galleryIndexRef.current) {
      galleryIndexRef.current = index;
      galleryRef.current?.setIndex(index);
    }
  }, [index]);

  const handleIndexChange = (newIndex) => {
    galleryIndexRef.current = newIndex;
    onChangeIndex(newIndex);
  };

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  const gallery = size && (
    <Gallery
      ref={galleryRef}
      data={Array(matchCount).fill(null)}
      initialIndex={initialIndex}
      windowSize={MOUNTED_PHOTO_COUNT}
      maxScale={MAX_SCALE}
      gap={spacing.lg}
      tapOnEdgeToItem={false}
      onIndexChange={handleIndexChange}
      renderItem={renderPage}
    />
  );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <GalleryContext value={{ catches, displayedIndex: index, size }}>{gallery}</GalleryContext>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default CatchGallery;
