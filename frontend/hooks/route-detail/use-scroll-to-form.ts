import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

interface FormScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  scrollToForm(): void;
}

/** For a form at the end of a page, which the keyboard and the fixed footer would cover. */
export function useScrollToForm(): FormScrolling {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToEnd(scrollViewRef));
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, scrollToForm: () => scrollToEnd(scrollViewRef) };
}

function scrollToEnd(scrollViewRef: RefObject<ScrollView | null>): void {
  scrollViewRef.current?.scrollToEnd({ animated: false });
}
