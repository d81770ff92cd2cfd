import { newsEndpoints } from '@atobanashi/contract/features/news';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../../../core/context';
import { getQueryKey } from '../../../core/data/query-client';
import type { ScreenProps } from '../../../core/navigation';
import { PostPlaceholder } from '../../../ui/content/PostPlaceholder';
import { NewsForm } from './NewsForm';

function SavedNewsForm({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const { callApi } = useAccount();
  const query = useQuery({
    queryKey: getQueryKey(newsEndpoints.getEditableNews, { id }),
    queryFn: () => callApi(newsEndpoints.getEditableNews, { id }),
    // The form must open with the current text, which another moderator may have changed.
    gcTime: 0,
  });
  return query.data ? (
    <NewsForm key={id} item={query.data} />
  ) : (
    <PostPlaceholder title={t`Edit article`} query={query} />
  );
}

export function NewsFormScreen({ route }: ScreenProps<'NewsForm'>): ReactNode {
  const id = route.params?.id;
  return id ? <SavedNewsForm id={id} /> : <NewsForm />;
}
