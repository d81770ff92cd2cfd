import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** Room beneath an input for its error and count, and for a multiline input to grow. */
const INPUT_BOTTOM_MARGIN = 96;

function scrollToFocusedInput(scrollView: ScrollView, isAnimated: boolean): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) return;
  const inputRect = input.getBoundingClientRect();
  const viewportRect = viewport.getBoundingClientRect();
  const coveredHeight = inputRect.bottom + INPUT_BOTTOM_MARGIN - viewportRect.bottom;
  // The top of an input that is taller than the viewport stays visible.
  const distance = Math.min(coveredHeight, inputRect.top - viewportRect.top);
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance, animated: isAnimated });
}

/**
 * Scrolls its focused input into view once the keyboard has opened. `KeyboardAvoidingView` only
 * shrinks the viewport, and iOS leaves the input behind the footer.
 */
export function KeyboardScrollView({
  ref,
  ...props
}: ScrollViewProps & { ref?: RefObject<ScrollView | null> }): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) scrollToFocusedInput(scrollRef.current, !isMotionReduced);
    });
    return () => subscription.remove();
  }, [scrollRef, isMotionReduced]);
  return <ScrollView {...props} ref={scrollRef} keyboardShouldPersistTaps="handled" />;
}
