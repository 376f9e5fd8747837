import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers, ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

const MIN_CLOSE_DISTANCE = 64;

interface DragToClose {
  /** For the view that the user drags. */
  handleProps: GestureResponderHandlers;
  /** For the `Animated.View` that follows the drag. */
  dragStyle: AnimatedStyle<ViewStyle>;
}

/** Calls `onClose` when a downward drag ends. The view slides back, since `onClose` may ask first. */
export function useDragToClose(onClose: () => void): DragToClose {
  const startYRef = useRef(0);
  const translateY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  const getDistance = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - startYRef.current);
  const resetPosition = (): void => translateY.set(withTiming(0));

  return {
    dragStyle,
    handleProps: {
      // A Modal claims every touch that nothing inside it claims at the start.
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        startYRef.current = nativeEvent.pageY;
      },
      onResponderMove: (event) => translateY.set(getDistance(event)),
      onResponderRelease: (event) => {
        resetPosition();
        if (getDistance(event) >= MIN_CLOSE_DISTANCE) onClose();
      },
      onResponderTerminate: resetPosition,
    },
  };
}
