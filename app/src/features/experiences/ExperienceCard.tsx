import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useContent } from '../../core/data/use-content';
import { useRootNavigation } from '../../core/navigation';
import { CountButton } from '../../ui/content/CountButton';
import { Entry } from '../../ui/content/Entry';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { PostByline } from '../content/PostByline';
import { ExperienceFacts } from './ExperienceFacts';
import { ReactionButtons } from './ReactionButtons';

export const ExperienceCard = observer(function ExperienceCard({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const experience = useContent('experience', id);
  if (!experience) return null;
  const openDetail = (): void => navigation.navigate('Experience', { id });
  return (
    <Entry endsWithControls>
      <PostByline post={experience} />
      <Touchable role="link" onPress={openDetail}>
        <Column gap="sm">
          <ExperienceFacts experience={experience} />
          <Text numberOfLines={3}>{experience.excerpt}</Text>
        </Column>
      </Touchable>
      <Row>
        <Row gap="md" isFlexible isWrapping>
          <ReactionButtons experience={experience} />
        </Row>
        <CountButton
          icon={MessageCircle}
          label={t`Replies`}
          count={experience.replyCount}
          onPress={openDetail}
        />
      </Row>
    </Entry>
  );
});
