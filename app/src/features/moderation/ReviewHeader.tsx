import type { ReviewedContent, TargetDetail } from '@atobanashi/contract/features/moderation';
import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { Avatar } from '../../ui/Avatar';
import { Byline } from '../../ui/content/Byline';
import { Entry } from '../../ui/content/Entry';
import { IconButton } from '../../ui/IconButton';
import { Column, layoutStyles, Row } from '../../ui/Layout';
import { SectionHeading } from '../../ui/SectionHeading';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { TARGET_TYPE_LABELS } from './labels';
import { StatusTags } from './StatusTags';

/** The target within its thread, or a user above their latest content. */
export function ReviewHeader({ target }: { target: TargetDetail }): ReactNode {
  const { t } = useLingui();
  const isUser = target.targetType === 'user';
  return (
    <>
      {isUser && <TargetEntry target={target} />}
      {isUser && target.thread.length > 0 && <SectionHeading title={t`Their latest posts`} />}
      {target.thread.map((content) =>
        content.id === target.targetId ? (
          <TargetEntry key={content.id} target={target} />
        ) : (
          <ContextEntry key={content.id} content={content} />
        ),
      )}
      <SectionHeading title={t`Reports`} />
    </>
  );
}

function TargetEntry({ target }: { target: TargetDetail }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { content, user } = target;
  return (
    <Column style={styles.target}>
      <Entry>
        <Row isWrapping gap="xs">
          <Tag tone="accent" label={t(TARGET_TYPE_LABELS[target.targetType])} />
          <StatusTags target={target} />
        </Row>
        {content ? (
          <>
            <Byline content={content} menu={null} />
            <Text selectable>{content.text}</Text>
          </>
        ) : (
          <Row gap="lg">
            <Avatar author={user} size={96} />
            <Text variant="heading" style={layoutStyles.flexible}>
              {user?.nickname ?? t`Deleted user`}
            </Text>
          </Row>
        )}
      </Entry>
    </Column>
  );
}

function ContextEntry({ content }: { content: ReviewedContent }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <Entry>
      <Byline
        content={content}
        menu={
          <IconButton
            icon={ChevronRight}
            label={t`Review as a moderator`}
            variant="muted"
            onPress={() =>
              navigation.push('Review', { targetType: content.kind, targetId: content.id })
            }
          />
        }
      />
      <Text color="textMuted" numberOfLines={3}>
        {content.text}
      </Text>
    </Entry>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
