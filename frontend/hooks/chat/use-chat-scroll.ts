import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ChatItem } from '@/services/chat/chat-items';

/** Within this fraction of the list's height from the end, the list follows new messages. */
export const AUTOSCROLL_THRESHOLD = 0.3;

interface ChatScroll {
  listRef: RefObject<FlashListRef<ChatItem> | null>;
  isAtEnd: boolean;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToEnd(): void;
}

/** Tracks whether the latest message is in view, and scrolls to a message that the user sends. */
export function useChatScroll(lastItem: ChatItem | undefined): ChatScroll {
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const sendingClientId = lastItem?.status === 'sending' ? lastItem.clientId : undefined;

  useEffect(() => {
    if (sendingClientId) listRef.current?.scrollToEnd({ animated: false });
  }, [sendingClientId]);

  return {
    listRef,
    isAtEnd,
    handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      setIsAtEnd(distanceToEnd <= AUTOSCROLL_THRESHOLD * layoutMeasurement.height);
    },
    scrollToEnd: () => listRef.current?.scrollToEnd({ animated: false }),
  };
}
