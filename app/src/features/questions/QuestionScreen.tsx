import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { usePost } from '../../core/data/use-content';
import type { ScreenProps } from '../../core/navigation';
import { Entry } from '../../ui/content/Entry';
import { PostPlaceholder } from '../../ui/content/PostPlaceholder';
import { Text } from '../../ui/Text';
import { PostByline } from '../content/PostByline';
import { ThreadScreen } from '../replies/ThreadScreen';
import { DateSafetyLink } from '../safety/DateSafetyLink';
import { AnswerCard } from './AnswerCard';
import { QuestionTags } from './QuestionTags';

export const QuestionScreen = observer(function QuestionScreen({
  navigation,
  route,
}: ScreenProps<'Question'>): ReactNode {
  const { t } = useLingui();
  const query = usePost('question', route.params.id);
  const question = query.post;
  if (!question) return <PostPlaceholder title={t`Question`} query={query} />;
  const { replyCount: answerCount, body = question.excerpt } = question;
  return (
    <ThreadScreen
      key={question.id}
      title={t`Question`}
      post={question}
      postQuery={query}
      repliesHeading={t`Answers (${answerCount})`}
      linkedReplyId={route.params.replyId}
      composerLabel={t`Write an answer`}
      emptyMessage={t`No answers yet. Advice and similar experiences are both welcome.`}
      pinnedReplyId={question.helpfulReplyId}
      renderReply={(id) => <AnswerCard id={id} question={question} />}
      header={
        <Entry>
          <PostByline post={question} onDeleted={navigation.goBack} />
          <QuestionTags question={question} />
          <Text selectable role="heading" aria-level={2} variant="heading">
            {question.title}
          </Text>
          {body !== '' && <Text selectable>{body}</Text>}
          {question.category === 'safety' && <DateSafetyLink />}
        </Entry>
      }
    />
  );
});
