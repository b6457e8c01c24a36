import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '../../config/theme';
import GalleryPhoto from './GalleryPhoto';

// The displayed photo and its two neighbors.
const MOUNTED_PHOTO_COUNT = 3;
// Also the scale after a double tap.
const MAX_SCALE = 4;

// `Gallery` does not render a changed item again, so a replaced photo needs a new key.
const getPhotoKey = (bite) => `${bite.id}:${bite.photoFileName}`;

// Each render of `Gallery` resets its zoom and cancels a swipe, so the index bypasses its props.
const DisplayedIndexContext = createContext(0);

const GalleryPage = ({ bite, index, size }) => (
  <View aria-hidden={index !== useContext(DisplayedIndexContext)}>
    <GalleryPhoto fileName={bite.photoFileName} maxSize={size} />
  </View>
);

/**
 * Displays the photo of one of `catches`, with swipe, pinch, double tap and pan.
 * @param {object[]} catches
 * @param {number} index
 * @param {function} onChangeIndex - Must be stable: `Gallery` keeps the first one that it receives.
 */
const CatchGallery = ({ catches, index, onChangeIndex }) => {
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
      data={catches}
      keyExtractor={getPhotoKey}
      initialIndex={initialIndex}
      windowSize={MOUNTED_PHOTO_COUNT}
      maxScale={MAX_SCALE}
      gap={spacing.lg}
      tapOnEdgeToItem={false}
      onIndexChange={handleIndexChange}
      renderItem={(bite, pageIndex) => <GalleryPage bite={bite} index={pageIndex} size={size} />}
    />
  );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <DisplayedIndexContext value={index}>{gallery}</DisplayedIndexContext>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default CatchGallery;
