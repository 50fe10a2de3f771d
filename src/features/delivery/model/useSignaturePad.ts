import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {Keyboard, type LayoutChangeEvent} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  createSignaturePath,
  extendStroke,
  hasEnoughInk,
  SIGNATURE_WIDTH,
  startStroke,
  type SignaturePoint,
  type Stroke,
} from '@domain/signature';

/** `onChange` receives the path after each stroke, or null while there is too little ink for a signature. */
export function useSignaturePad(onChange: (path: string | null) => void) {
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const [isDrawing, setIsDrawing] = useState(false);
  const [scale, setScale] = useState(1);

  const gesture = useMemo(() => {
    const scalePoint = ({x, y}: SignaturePoint) => ({x: x * scale, y: y * scale});
    return (
      Gesture.Pan()
        .withTestId('signature')
        .runOnJS(true)
        // Activating on the first movement takes the touch before the scroll view can.
        .minDistance(0)
        .maxPointers(1)
        .onBegin(event => {
          setIsDrawing(true);
          setStrokes(current => startStroke(current, scalePoint(event)));
        })
        .onUpdate(event => setStrokes(current => extendStroke(current, scalePoint(event))))
        .onFinalize(() => {
          setIsDrawing(false);
          Keyboard.dismiss();
        })
    );
  }, [scale]);

  const reportPath = useEffectEvent(onChange);
  useEffect(() => {
    if (!isDrawing) reportPath(hasEnoughInk(strokes) ? createSignaturePath(strokes) : null);
  }, [isDrawing, strokes]);

  return {
    gesture,
    path: createSignaturePath(strokes),
    clearStrokes: () => setStrokes([]),
    handleLayout: ({nativeEvent}: LayoutChangeEvent) => setScale(SIGNATURE_WIDTH / nativeEvent.layout.width),
  };
}
