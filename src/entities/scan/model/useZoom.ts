import type {LayoutChangeEvent} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

const MAX_SCALE = 6;
const ZOOM_STEP_FACTOR = 2;

/** Pinch, drag and double-tap handling for content that fills its viewport. */
export function useZoom() {
  const center = useSharedValue({x: 0, y: 0});
  const transform = useSharedValue({scale: 1, x: 0, y: 0});

  const setTransform = (scale: number, x: number, y: number) => {
    'worklet';
    const maxX = center.get().x * (scale - 1);
    const maxY = center.get().y * (scale - 1);
    transform.set({scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)});
  };

  /** Keeps the content under the viewport point `focus` stationary. */
  const multiplyScale = (factor: number, focus: {x: number; y: number}) => {
    'worklet';
    const {scale, x, y} = transform.get();
    const ratio = clamp(scale * factor, 1, MAX_SCALE) / scale;
    setTransform(
      scale * ratio,
      x * ratio + (focus.x - center.get().x) * (1 - ratio),
      y * ratio + (focus.y - center.get().y) * (1 - ratio),
    );
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) =>
      multiplyScale(scaleChange, {x: focalX, y: focalY}),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {scale, x, y} = transform.get();
        setTransform(scale, x + changeX, y + changeY);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({x, y}) => multiplyScale(transform.get().scale > 1 ? 1 / MAX_SCALE : MAX_SCALE / 2, {x, y})),
  );

  const contentStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return {
    gesture,
    contentStyle,
    measureViewport: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      center.set({x: layout.width / 2, y: layout.height / 2}),
    zoomIn: () => multiplyScale(ZOOM_STEP_FACTOR, center.get()),
    zoomOut: () => multiplyScale(1 / ZOOM_STEP_FACTOR, center.get()),
  };
}
