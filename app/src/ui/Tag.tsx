import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACE } from './tokens';

const TONES = {
  neutral: { ground: 'surfaceMuted', ink: 'textMuted' },
  strong: { ground: 'surfaceMuted', ink: 'text' },
  accent: { ground: 'accentMuted', ink: 'accent' },
  success: { ground: 'successMuted', ink: 'success' },
  danger: { ground: 'accentMuted', ink: 'danger' },
} as const;

interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
}

/** A small fact about an item. Unlike a chip, it cannot be pressed. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { ground, ink } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[styles.tag, layoutStyles.unstacked, { backgroundColor: useColors()[ground] }]}
    >
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Text
        variant="caption"
        color={ink}
        style={[styles.label, layoutStyles.unstacked, tone !== 'neutral' && styles.emphasized]}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.tag },
  label: { flexShrink: 1 },
  emphasized: { fontWeight: '600' },
});
