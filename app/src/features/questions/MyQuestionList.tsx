import { questionEndpoints } from '@atobanashi/contract/features/questions';
import { useLingui } from '@lingui/react/macro';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useContentIds } from '../../core/data/use-paged-query';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/list/PagedList';
import { AskButton } from './AskButton';
import { QuestionCard } from './QuestionCard';

export const MyQuestionList = observer(function MyQuestionList(): ReactNode {
  const { t } = useLingui();
  return (
    <PagedList
      query={useContentIds(questionEndpoints.listMyQuestions, {})}
      renderItem={(id) => <QuestionCard id={id} />}
      emptyState={
        <EmptyState
          icon={MessageCircleQuestionMark}
          message={t`Your questions will be collected here.`}
          action={<AskButton />}
        />
      }
    />
  );
});
