import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from './theme';
import { SPACE } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[gap && { gap: SPACE[gap] }, isFlexible && layoutStyles.flexible, style]}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column {...props} style={[layoutStyles.row, isWrapping && layoutStyles.wrapping, style]} />
  );
}

/** A ruled line between the page margins. */
export function Divider(): ReactNode {
  return <View style={[layoutStyles.divider, { backgroundColor: useColors().divider }]} />;
}

export const layoutStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  // react-native-web makes each view a stacking context, and a tap hit-tests every one on the page.
  // This suits a frequent view that has no absolutely positioned child and overlaps no sibling.
  unstacked: { ...Platform.select<object>({ web: { position: 'static', zIndex: 'auto' } }) },
  pageMargins: { paddingHorizontal: SPACE.page },
  divider: { height: 1, marginHorizontal: SPACE.page },
});
