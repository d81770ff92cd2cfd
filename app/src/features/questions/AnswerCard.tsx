import { questionEndpoints, type Question } from '@atobanashi/contract/features/questions';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Award from 'lucide-react-native/icons/award';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../core/context';
import { Button } from '../../ui/Button';
import { describeError } from '../../ui/error-messages';
import { Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { useToast } from '../../ui/Toast';
import { SPACE } from '../../ui/tokens';
import { ReplyCard } from '../replies/ReplyCard';

interface AnswerCardProps {
  id: string;
  question: Question;
}

/** A reply with the helpful badge, and for the asker, the button that moves it. */
export const AnswerCard = observer(function AnswerCard({
  id,
  question,
}: AnswerCardProps): ReactNode {
  const { t } = useLingui();
  const { callApi, canWrite, entities, user } = useAccount();
  const showToast = useToast();
  const { mutate: setHelpfulAnswer, isPending } = useMutation({
    // A shared scope sends the marks of one question in the order of the taps.
    scope: { id: `helpful.${question.id}` },
    mutationFn: (replyId: string | null) =>
      callApi(questionEndpoints.setHelpfulAnswer, { id: question.id, replyId }),
    onSuccess(updatedQuestion, replyId) {
      entities.putContents([updatedQuestion]);
      if (replyId !== null) showToast(t`Pinned on top as the helpful answer`);
    },
    onError: (error) => showToast(t(describeError(error))),
  });

  const isHelpful = question.helpfulReplyId === id;
  const canMark =
    question.author?.id === user.id && entities.getContent('reply', id)?.author?.id !== user.id;
  const badge = isHelpful && (
    <Row>
      <Tag tone="success" icon={Award} label={t`Helpful answer`} />
    </Row>
  );
  const action = canMark && (
    <Row style={styles.action}>
      <Button
        variant="plain"
        icon={isHelpful ? undefined : Award}
        label={isHelpful ? t`Remove the mark` : t`Mark as helpful`}
        isBusy={isPending}
        isDisabled={!canWrite}
        onPress={() => setHelpfulAnswer(isHelpful ? null : id)}
      />
    </Row>
  );
  return <ReplyCard id={id} badge={badge} action={action} />;
});

// The negative margins align the label, and not its larger touch target, with the entry's edges.
const styles = StyleSheet.create({
  action: { justifyContent: 'flex-end', marginRight: -SPACE.md, marginVertical: -SPACE.sm },
});
