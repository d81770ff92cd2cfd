import type { InboxEntry } from '@atobanashi/contract/features/inbox';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRootNavigation } from '../../core/navigation';
import { Avatar } from '../../ui/Avatar';
import { Entry } from '../../ui/content/Entry';
import { REASON_LABELS } from '../../ui/content/reason-labels';
import { useRelativeTime } from '../../ui/content/relative-time';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenPost } from '../content/use-open-post';
import { getEntryPresentation } from './entry-presentation';

const AVATAR_SIZE = 38;

interface InboxRowProps {
  entry: InboxEntry;
  isNew: boolean;
  onOpen(): void;
}

export function InboxRow({ entry, isNew, onOpen }: InboxRowProps): ReactNode {
  const { t } = useLingui();
  const relativeTime = useRelativeTime(entry.createdAt);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const openPost = useOpenPost();
  const { headline, icon, screen } = getEntryPresentation(entry);
  const reason = entry.reason && t(REASON_LABELS[entry.reason]);

  function openTarget(): void {
    onOpen();
    if (screen) navigation.navigate(screen);
    else if (entry.postKind && entry.postId) openPost(entry.postKind, entry.postId, entry.replyId);
  }

  return (
    <Entry>
      <Touchable role="link" onPress={openTarget} style={styles.row}>
        {icon ? (
          <View style={styles.iconCircle}>
            <Icon icon={icon} size={20} color={entry.kind === 'helpful' ? 'success' : 'text'} />
          </View>
        ) : (
          <Avatar author={entry.author} size={AVATAR_SIZE} />
        )}
        <Column gap="xs" isFlexible>
          <Text variant="label">{t(headline)}</Text>
          {entry.excerpt !== '' && (
            <Text
              variant={icon ? 'caption' : 'body'}
              color={icon ? 'textMuted' : 'text'}
              numberOfLines={2}
            >
              {entry.excerpt}
            </Text>
          )}
          <Row gap="sm" isWrapping>
            <Text variant="caption" color="textMuted">
              {relativeTime}
            </Text>
            {reason && <Tag tone="strong" label={t`Reason: ${reason}`} />}
          </Row>
        </Column>
        {isNew && <View role="img" aria-label={t`Unread`} style={styles.unreadDot} />}
      </Touchable>
    </Entry>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.md, paddingTop: SPACE.xs, paddingRight: SPACE.lg },
  iconCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  unreadDot: {
    position: 'absolute',
    top: 10,
    right: 0,
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.brand,
  },
}));
