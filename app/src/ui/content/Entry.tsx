import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Layout';
import { SPACE } from '../tokens';

interface EntryProps {
  /** Set if the last row is made of controls, whose touch targets already give space beneath. */
  endsWithControls?: boolean;
  children: ReactNode;
}

/** One item on the page of a list. */
export function Entry({ endsWithControls, children }: EntryProps): ReactNode {
  return (
    <Column role="article" gap="sm" style={[styles.entry, endsWithControls && styles.tight]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: SPACE.page, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  tight: { paddingBottom: SPACE.xs },
});
