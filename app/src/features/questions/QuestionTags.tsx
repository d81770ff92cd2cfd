import type { Question } from '@atobanashi/contract/features/questions';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { CATEGORY_LABELS } from './labels';

export function QuestionTags({ question }: { question: Question }): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="sm" isWrapping>
      <Tag tone="strong" label={t(CATEGORY_LABELS[question.category])} />
      {question.helpfulReplyId !== null && <Tag tone="success" icon={Check} label={t`Solved`} />}
      {question.replyCount === 0 && <Tag label={t`Awaiting answers`} />}
    </Row>
  );
}
