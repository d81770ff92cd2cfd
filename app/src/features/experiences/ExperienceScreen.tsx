import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { usePost } from '../../core/data/use-content';
import type { ScreenProps } from '../../core/navigation';
import { Entry } from '../../ui/content/Entry';
import { PostPlaceholder } from '../../ui/content/PostPlaceholder';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ThreadScreen } from '../replies/ThreadScreen';
import { PostByline } from '../content/PostByline';
import { DateSafetyLink } from '../safety/DateSafetyLink';
import { ExperienceFacts } from './ExperienceFacts';
import { ReactionButtons } from './ReactionButtons';

export const ExperienceScreen = observer(function ExperienceScreen({
  navigation,
  route,
}: ScreenProps<'Experience'>): ReactNode {
  const { t } = useLingui();
  const query = usePost('experience', route.params.id);
  const experience = query.post;
  if (!experience) return <PostPlaceholder title={t`Experience`} query={query} />;
  const { replyCount } = experience;
  return (
    <ThreadScreen
      key={experience.id}
      title={t`Experience`}
      post={experience}
      postQuery={query}
      repliesHeading={t`Replies (${replyCount})`}
      linkedReplyId={route.params.replyId}
      composerLabel={t`Write a reply`}
      emptyMessage={t`No replies yet. A few kind words go a long way.`}
      header={
        <Entry>
          <PostByline post={experience} onDeleted={navigation.goBack} />
          <ExperienceFacts experience={experience} />
          <Text selectable>{experience.body ?? experience.excerpt}</Text>
          {experience.troubleTags.includes('scam') && <DateSafetyLink />}
          <Row isWrapping>
            <ReactionButtons experience={experience} showsLabels />
          </Row>
        </Entry>
      }
    />
  );
});
