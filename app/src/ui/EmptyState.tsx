import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';
import { SPACE } from './tokens';

// In a shorter window, the full size would put the message behind a floating button.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: LucideIcon;
  message: string;
  /** A button for what to do next. */
  action?: ReactNode;
}

export function EmptyState({ icon, message, action }: EmptyStateProps): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <Column gap={isCompact ? 'md' : 'lg'} style={[styles.container, isCompact && styles.compact]}>
      <Illustration icon={icon} scale={isCompact ? 0.7 : 1} />
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACE.page, paddingVertical: SPACE.xxxl },
  compact: { paddingVertical: SPACE.page },
});
