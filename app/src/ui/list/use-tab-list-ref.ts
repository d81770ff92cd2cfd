import { useScrollToTop } from '@react-navigation/native';
import { useImperativeHandle, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from '../use-reduced-motion';

/** Returns the ref for a tab's list, which scrolls to its top when the tab is pressed again. */
export function useTabListRef(): RefObject<FlatList<string> | null> {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<string>>(null);
  // Given the list itself, `useScrollToTop` would always animate.
  const scrollerRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(scrollerRef, () => ({
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced }),
  }));
  useScrollToTop(scrollerRef);
  return listRef;
}
