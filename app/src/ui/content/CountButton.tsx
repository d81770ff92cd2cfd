import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { layoutStyles, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CountButtonProps {
  icon: LucideIcon;
  label: string;
  count: number;
  onPress(): void;
  /** Makes the button a toggle. */
  isOn?: boolean;
  isDisabled?: boolean;
  showsLabel?: boolean;
}

/** An icon with a count, such as a reaction. Memoized, so that a tap renders only its own button. */
export const CountButton = memo(function CountButton({
  icon,
  label,
  count,
  onPress,
  isOn,
  isDisabled,
  showsLabel,
}: CountButtonProps): ReactNode {
  const color = isOn ? 'accent' : 'textMuted';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={`${label} ${count}`}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[layoutStyles.unstacked, showsLabel && styles.labelled]}
    >
      <Row gap="xs" style={layoutStyles.unstacked}>
        <Icon
          icon={icon}
          size={showsLabel ? 24 : 20}
          color={color}
          fill={isOn ? 'illustration' : undefined}
        />
        <Text
          variant={showsLabel ? 'label' : 'caption'}
          color={color}
          style={[styles.count, layoutStyles.unstacked]}
        >
          {count}
        </Text>
      </Row>
      {showsLabel && (
        <Text variant="caption" color={color} isCentered>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  labelled: { flexGrow: 1, alignItems: 'center', gap: 2, minHeight: 64 },
  count: { fontVariant: ['tabular-nums'] },
});
