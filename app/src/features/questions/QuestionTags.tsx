import type { Question } from '@atobanashi/contract/features/questions';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { CATEGORY_LABELS } from './labels';

interface QuestionTagsProps {
  question: Question;
  /** For a list that mixes questions with other posts. */
  showsKind?: boolean;
}

export function QuestionTags({ question, showsKind }: QuestionTagsProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="sm" isWrapping>
      {showsKind && <Tag tone="strong" icon={MessageCircleQuestionMark} label={t`Question`} />}
      <Tag tone="strong" label={t(CATEGORY_LABELS[question.category])} />
      {question.helpfulReplyId !== null && <Tag tone="success" icon={Check} label={t`Solved`} />}
      {question.replyCount === 0 && <Tag label={t`Awaiting answers`} />}
    </Row>
  );
}
