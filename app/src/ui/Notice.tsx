import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

/** At the default text size. An action that leaves the message less than this wraps beneath it. */
const MIN_MESSAGE_WIDTH = 104;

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
  const flexBasis = MIN_MESSAGE_WIDTH * useWindowDimensions().fontScale;
  const color = isError ? 'danger' : 'textMuted';
  return (
    <Row
      role={isError || isBanner ? 'alert' : undefined}
      isWrapping
      style={[styles.notice, isError && styles.error, isBanner && styles.banner]}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text
        variant="caption"
        color={color}
        style={[styles.message, action ? { flexBasis } : undefined]}
      >
        {message}
      </Text>
      {action ? <Column style={styles.action}>{action}</Column> : null}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  error: { backgroundColor: colors.accentMuted },
  banner: { paddingHorizontal: SPACE.page, borderRadius: 0 },
  message: { flexBasis: 0, flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { marginLeft: 'auto', maxWidth: '100%' },
}));
