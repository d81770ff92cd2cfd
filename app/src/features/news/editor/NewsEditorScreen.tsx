import { newsEndpoints, type NewsStatus } from '@atobanashi/contract/features/news';
import { useLingui } from '@lingui/react/macro';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../../core/data/use-paged-query';
import type { ScreenProps } from '../../../core/navigation';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { PagedList } from '../../../ui/list/PagedList';
import { Screen } from '../../../ui/Screen';
import { SegmentTabs } from '../../../ui/SegmentTabs';
import { WIDE_COLUMN_WIDTH } from '../../../ui/tokens';
import { NewsEntry } from '../NewsEntry';
import { useNewsActions } from './use-news-actions';

export function NewsEditorScreen({ navigation }: ScreenProps<'NewsEditor'>): ReactNode {
  const { t } = useLingui();
  const { confirmDiscard } = useNewsActions();
  const [status, setStatus] = useState<NewsStatus>('draft');
  const query = usePagedQuery(newsEndpoints.listEditableNews, { status }, { isPersisted: false });
  const emptyMessage =
    status === 'draft'
      ? t`No drafts. Articles from the server's feeds arrive here, or press + to write one.`
      : t`Nothing is published. Summarise a draft, or press + to write an article.`;
  return (
    <Screen title={t`Edit news`} maxWidth={WIDE_COLUMN_WIDTH}>
      <SegmentTabs<NewsStatus>
        options={[
          { value: 'draft', label: t`Drafts` },
          { value: 'published', label: t`Published` },
        ]}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={query}
        renderItem={(item) => (
          <NewsEntry
            item={item}
            onPress={() => navigation.navigate('NewsForm', { id: item.id })}
            action={
              <IconButton
                icon={Trash}
                label={t`Discard article`}
                variant="muted"
                onPress={() => confirmDiscard(item)}
              />
            }
          />
        )}
        emptyState={<EmptyState icon={Newspaper} message={emptyMessage} />}
      />
      <IconButton
        icon={Plus}
        label={t`Write an article`}
        variant="floating"
        onPress={() => navigation.navigate('NewsForm')}
      />
    </Screen>
  );
}
