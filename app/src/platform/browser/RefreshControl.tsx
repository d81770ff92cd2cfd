import { useRef, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';

const TRIGGER_HEIGHT = 56;
const DRAG_RESISTANCE = 0.5;

function getTouchY(event: GestureResponderEvent): number {
  return event.nativeEvent.touches[0]?.pageY ?? 0;
}

/** Pull to refresh for touch browsers. react-native-web's own control does nothing. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const startY = useRef<number>(undefined);
  const [pulledHeight, setPulledHeight] = useState(0);

  function startPull(event: GestureResponderEvent): void {
    // react-native-web passes the scroll view as the child.
    const scrollView = (event.currentTarget as unknown as HTMLElement).lastElementChild;
    startY.current = (scrollView?.scrollTop ?? 0) <= 0 ? getTouchY(event) : undefined;
  }

  function movePull(event: GestureResponderEvent): void {
    if (startY.current === undefined) return;
    const height = (getTouchY(event) - startY.current) * DRAG_RESISTANCE;
    setPulledHeight(Math.min(TRIGGER_HEIGHT, Math.max(0, height)));
  }

  function endPull(): void {
    if (pulledHeight === TRIGGER_HEIGHT && !refreshing) onRefresh?.();
    setPulledHeight(0);
  }

  const height = refreshing ? TRIGGER_HEIGHT : pulledHeight;
  return (
    <View
      style={style}
      onTouchStart={startPull}
      onTouchMove={movePull}
      onTouchEnd={endPull}
      onTouchCancel={() => setPulledHeight(0)}
    >
      {height > 0 && (
        <ActivityIndicator
          aria-hidden
          color={tintColor}
          style={[styles.indicator, { height, opacity: height / TRIGGER_HEIGHT }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { overflow: 'hidden' } });
