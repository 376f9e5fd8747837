import { useRef, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** Room under an input for its hint, its error or a button. */
const INPUT_MARGIN = 72;

interface FormScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps its focused input in view when the keyboard shrinks it or the input grows. */
export function FormScrollView({ ref, ...scrollViewProps }: FormScrollViewProps): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownRef;
  const viewportRef = useRef({ top: 0, height: 0 });

  function revealFocusedInput(): void {
    const scrollView = scrollViewRef.current;
    const nativeView = scrollView?.getNativeScrollRef();
    if (Platform.OS === 'web' || !scrollView || !nativeView) return;

    // The callback does not run for an input outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeView,
      (_x, top, _width, height) => {
        const y = top + height + INPUT_MARGIN - viewportRef.current.height;
        if (y > viewportRef.current.top) scrollView.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      onContentSizeChange={revealFocusedInput}
    />
  );
}
