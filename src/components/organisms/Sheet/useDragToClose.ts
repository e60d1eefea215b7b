import {useEffect, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';

const MIN_DRAG_DISTANCE = 6;
const CLOSE_DISTANCE = 80;

/** Follows a downward drag on the view that has `panHandlers`, and closes after a long one. */
export function useDragToClose(onClose: () => void) {
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  const [drag] = useState(() => {
    const translateY = new Animated.Value(0);
    const resetPosition = () =>
      Animated.spring(translateY, {toValue: 0, bounciness: 0, useNativeDriver: true}).start();
    const {panHandlers} = PanResponder.create({
      onMoveShouldSetPanResponder: (_event, {dy}) => dy > MIN_DRAG_DISTANCE,
      onPanResponderMove: (_event, {dy}) => translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, {dy}) => {
        if (dy > CLOSE_DISTANCE) {
          onCloseRef.current();
        }
        resetPosition();
      },
      onPanResponderTerminate: resetPosition,
    });
    return {translateY, panHandlers};
  });
  return drag;
}
