import { questionEndpoints, type QuestionCategory } from '@atobanashi/contract/features/questions';
import { useLingui } from '@lingui/react/macro';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useContentIds } from '../../core/data/use-paged-query';
import { useRootNavigation } from '../../core/navigation';
import { ChipGroup } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { FilterBar, FilterChip } from '../../ui/list/FilterBar';
import { PagedList } from '../../ui/list/PagedList';
import { useTabListRef } from '../../ui/list/use-tab-list-ref';
import { Screen } from '../../ui/Screen';
import { NewPostButton } from '../content/NewPostButton';
import { InboxButton } from '../inbox/InboxButton';
import { DateSafetyLink } from '../safety/DateSafetyLink';
import { SearchButton } from '../search/SearchButton';
import { getCategoryOptions } from './labels';
import { QuestionCard } from './QuestionCard';

export const QuestionsScreen = observer(function QuestionsScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const { canWrite } = useAccount();
  const navigation = useRootNavigation();
  const listRef = useTabListRef();

  // The default order is undefined, because the offline snapshot always keeps a list without input.
  const [sort, setSort] = useState<'unanswered'>();
  const [category, setCategory] = useState<QuestionCategory>();
  const query = useContentIds(questionEndpoints.listQuestions, { sort, category });

  return (
    <Screen
      title={t`Questions`}
      actions={
        <>
          <SearchButton />
          <InboxButton />
        </>
      }
    >
      <FilterBar>
        <ChipGroup<typeof sort>
          label={t`Sort order`}
          options={[
            { value: undefined, label: t`Newest` },
            { value: 'unanswered', label: t`Unanswered first` },
          ]}
          value={sort}
          onChange={setSort}
        />
        <FilterChip
          label={t`Category`}
          options={getCategoryOptions(i18n)}
          value={category}
          onChange={setCategory}
        />
      </FilterBar>
      <PagedList
        listRef={listRef}
        query={query}
        header={category === 'safety' ? <DateSafetyLink isListHeader /> : undefined}
        renderItem={(id) => <QuestionCard id={id} />}
        emptyState={
          <EmptyState
            icon={MessageCircleQuestionMark}
            message={
              category
                ? t`No questions in this category yet.`
                : t`No questions yet. No worry is too small to ask about.`
            }
            action={<NewPostButton kind="question" />}
          />
        }
      />
      <IconButton
        icon={Plus}
        label={t`Ask`}
        variant="floating"
        isDisabled={!canWrite}
        onPress={() => navigation.navigate('NewQuestion')}
      />
    </Screen>
  );
});
