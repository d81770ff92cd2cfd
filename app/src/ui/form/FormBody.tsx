import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ScrollBody } from '../Screen';
import { SPACE } from '../tokens';

/** How much of a control stays in view above its error. It must fit above an open keyboard. */
const VISIBLE_CONTROL_HEIGHT = 120;

const ErrorViewsContext = createContext<Set<View> | null>(null);

/** Returns the ref for a field's error message, which an enclosing `FormBody` scrolls to. */
export function useErrorViewRef(hasError: boolean): RefObject<View | null> {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, hasError]);
  return viewRef;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** The scrolling body of a form. Each submission scrolls the first field error into view. */
export function FormBody<Values extends FieldValues>({
  control,
  children,
}: {
  control: Control<Values>;
  children: ReactNode;
}): ReactNode {
  const { submitCount } = useFormState({ control });
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(...tops) - VISIBLE_CONTROL_HEIGHT),
        animated: false,
      }),
    );
  }, [errorViews, submitCount]);

  return (
    <ScrollBody ref={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.xl } });
