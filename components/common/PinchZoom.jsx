import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Fills its parent, and magnifies its children around the fingers for as long as a pinch lasts. */
const PinchZoom = ({ children }) => {
  const scale = useSharedValue(1);
  const focalPoint = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onStart((event) => {
      focalPoint.set({ x: event.focalX, y: event.focalY });
    })
    .onUpdate((event) => {
      scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalPoint.get().x * (1 - scale.get()) },
      { translateY: focalPoint.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'left top' },
});

export default PinchZoom;
