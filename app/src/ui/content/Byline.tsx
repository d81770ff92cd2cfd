import type { Content } from '@atobanashi/contract/core/content';
import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { SPACE, TOUCH_TARGET_SIZE } from '../tokens';
import { REASON_LABELS } from './reason-labels';
import { useRelativeTime } from './relative-time';

interface BylineProps {
  content: Content & { edited?: boolean };
  menu: ReactNode;
  /** Replaces "Deleted user" for content that can lose its author in another way. */
  anonymousName?: string;
}

/** Who wrote a piece of content and when, and whether moderation has hidden it. */
export function Byline({ content, menu, anonymousName }: BylineProps): ReactNode {
  const { t } = useLingui();
  const relativeTime = useRelativeTime(content.createdAt);
  const { author } = content;
  const details = [author?.mbti, relativeTime, content.edited && t`edited`];
  return (
    <Column gap="sm">
      <Row gap="md" style={[styles.row, menu ? styles.rowWithMenu : undefined]}>
        <Avatar author={author} />
        <Column isFlexible>
          <Text variant="label" color={author ? 'text' : 'textMuted'} numberOfLines={1}>
            {author?.nickname ?? anonymousName ?? t`Deleted user`}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {menu}
      </Row>
      {content.status === 'hidden' && <HiddenNotice hiddenReason={content.hiddenReason} />}
    </Column>
  );
}

function HiddenNotice({ hiddenReason }: Pick<Content, 'hiddenReason'>): ReactNode {
  const { t } = useLingui();
  const reason = hiddenReason && t(REASON_LABELS[hiddenReason]);
  const lines = [t`Hidden by moderation`, reason && t`Reason: ${reason}`];
  return <Notice isError icon={EyeOff} message={lines.filter(Boolean).join('\n')} />;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE },
  // Aligns the menu's icon, and not its larger touch target, with the page margin.
  rowWithMenu: { marginRight: -SPACE.md },
});
