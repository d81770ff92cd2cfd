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
import { QuestionTags } from './QuestionTags';

export const QuestionCard = observer(function QuestionCard({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const question = useContent('question', id);
  if (!question) return null;
  const openDetail = (): void => navigation.navigate('Question', { id });
  return (
    <Entry endsWithControls>
      <PostByline post={question} />
      <Touchable role="link" onPress={openDetail}>
        <Column gap="xs">
          <Text variant="heading">{question.title}</Text>
          {question.excerpt !== '' && (
            <Text color="textMuted" numberOfLines={2}>
              {question.excerpt}
            </Text>
          )}
        </Column>
      </Touchable>
      <Row>
        <Column isFlexible>
          <QuestionTags question={question} />
        </Column>
        <CountButton
          icon={MessageCircle}
          label={t`Answers`}
          count={question.replyCount}
          onPress={openDetail}
        />
      </Row>
    </Entry>
  );
});
