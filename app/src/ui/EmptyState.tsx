import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';
import { SPACE } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  message: string;
  /** A button for what to do next. */
  action?: ReactNode;
}

export function EmptyState({ icon, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <Illustration icon={icon} />
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.xxxl },
});
