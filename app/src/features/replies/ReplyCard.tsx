import { replyEndpoints } from '@atobanashi/contract/features/replies';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useContent } from '../../core/data/use-content';
import { Byline } from '../../ui/content/Byline';
import { Entry } from '../../ui/content/Entry';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ContentMenu } from '../content/ContentMenu';
import { useOpenPost } from '../content/use-open-post';
import { refetchThread } from './refetch-thread';

interface ReplyCardProps {
  id: string;
  /** Adds a link to what the reply answers, for a list outside its thread. */
  showsParent?: boolean;
  /** Shown above the author. */
  badge?: ReactNode;
  /** Shown below the text. */
  action?: ReactNode;
}

export const ReplyCard = observer(function ReplyCard({
  id,
  showsParent,
  badge,
  action,
}: ReplyCardProps): ReactNode {
  const styles = useStyles();
  const account = useAccount();
  const openPost = useOpenPost();
  const reply = useContent('reply', id);
  if (!reply) return null;
  return (
    <Entry>
      {badge}
      <Byline
        content={reply}
        menu={
          <ContentMenu
            content={reply}
            sendDelete={() => account.callApi(replyEndpoints.deleteReply, { id })}
            onDeleted={() => refetchThread(account, reply.parentId)}
          />
        }
      />
      <Text selectable>{reply.body}</Text>
      {action}
      {showsParent && (
        <Touchable
          role="link"
          onPress={() => openPost(reply.parentType, reply.parentId)}
          style={[layoutStyles.row, styles.parent]}
        >
          <Icon icon={CornerUpLeft} size={16} color="textMuted" />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={layoutStyles.flexible}>
            {reply.parentExcerpt}
          </Text>
        </Touchable>
      )}
    </Entry>
  );
});

const useStyles = createThemedStyles((colors) => ({
  parent: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
