import { inboxEndpoints, MAX_UNREAD_COUNT } from '@atobanashi/contract/features/inbox';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../core/context';
import { getQueryKey } from '../../core/data/query-client';
import { useRootNavigation } from '../../core/navigation';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';

const BADGE_SIZE = 17;

export function InboxButton(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { callApi } = useAccount();
  const { data } = useQuery({
    queryKey: getQueryKey(inboxEndpoints.countUnread),
    queryFn: () => callApi(inboxEndpoints.countUnread, {}),
    meta: { isPersisted: true, holdsContentIds: false },
  });
  const unreadCount = data?.unreadCount ?? 0;
  const badge = unreadCount < MAX_UNREAD_COUNT ? String(unreadCount) : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? t`Inbox, ${badge} unread` : t`Inbox`}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.count}>
            {badge}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    minWidth: BADGE_SIZE,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  count: { fontSize: 11, lineHeight: BADGE_SIZE },
}));
