import { useRef, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';

interface ScrollToEnd {
  listRef: RefObject<FlatList<string> | null>;
  startScrolling(): void;
  /** The `ref` of the last row. Once that row mounts, the next change of size is the last jump. */
  markLastRowMounted(row: View | null): void;
  onContentSizeChange(width: number, height: number): void;
}

/** A virtualized list grows as it scrolls, so reaching its last row takes several jumps. */
export function useScrollToEnd(): ScrollToEnd {
  const listRef = useRef<FlatList<string>>(null);
  const contentHeight = useRef(0);
  const phase = useRef<'idle' | 'scrolling' | 'lastJump'>('idle');

  function jumpToEnd(): void {
    listRef.current?.scrollToOffset({ offset: contentHeight.current, animated: false });
  }

  return {
    listRef,
    startScrolling() {
      phase.current = 'scrolling';
      jumpToEnd();
    },
    markLastRowMounted(row) {
      if (row && phase.current === 'scrolling') phase.current = 'lastJump';
    },
    onContentSizeChange(_width, height) {
      contentHeight.current = height;
      if (phase.current !== 'idle') jumpToEnd();
      if (phase.current === 'lastJump') phase.current = 'idle';
    },
  };
}
