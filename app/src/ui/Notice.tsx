import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  isError?: boolean;
  /** Runs from edge to edge, beneath a screen's header. */
  isBanner?: boolean;
  action?: ReactNode;
}

export function Notice({ icon, message, isError, isBanner, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = isError ? 'danger' : 'textMuted';
  return (
    <Row
      role={isError || isBanner ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, isError && styles.error, isBanner && styles.banner]}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text variant="caption" color={color} style={[layoutStyles.flexible, styles.message]}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  error: { backgroundColor: colors.accentMuted },
  banner: { paddingHorizontal: SPACE.page, borderRadius: 0 },
  message: { paddingVertical: 10 },
}));
