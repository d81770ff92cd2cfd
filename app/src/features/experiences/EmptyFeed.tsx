import { hasActiveFilter } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { NewPostButton } from '../content/NewPostButton';
import type { FeedFilterProps } from './FeedFilterChip';

export function EmptyFeed({ filters, onChange }: FeedFilterProps): ReactNode {
  const { t } = useLingui();
  return hasActiveFilter(filters) ? (
    <EmptyState
      icon={SearchX}
      message={t`No experiences match these filters.`}
      action={<Button variant="secondary" label={t`Clear filters`} onPress={() => onChange({})} />}
    />
  ) : (
    <EmptyState
      icon={NotebookPen}
      message={t`No experiences yet — share the first.`}
      action={<NewPostButton kind="experience" />}
    />
  );
}
