import { hasActiveFilter, type FeedFilters } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { FilterBar } from '../../ui/list/FilterBar';
import { FeedFilterChip, type FeedFilterProps } from './FeedFilterChip';

const FILTER_NAMES: (keyof FeedFilters)[] = [
  'appName',
  'satisfaction',
  'partnerGender',
  'partnerAgeBand',
  'outcome',
  'troubleTag',
  'authorMbti',
];

/** The bar is wider than a phone, so the active filters come first and scroll into view. */
export function FeedFilterBar({ filters, onChange }: FeedFilterProps): ReactNode {
  const { t } = useLingui();
  const barRef = useRef<ScrollView>(null);
  useEffect(() => {
    barRef.current?.scrollTo({ x: 0, animated: false });
  }, [filters]);

  const activeNames = FILTER_NAMES.filter((name) => filters[name] !== undefined);
  const inactiveNames = FILTER_NAMES.filter((name) => filters[name] === undefined);
  return (
    <FilterBar ref={barRef}>
      {hasActiveFilter(filters) && (
        <IconButton icon={FunnelX} label={t`Show all experiences`} onPress={() => onChange({})} />
      )}
      {[...activeNames, ...inactiveNames].map((name) => (
        <FeedFilterChip key={name} name={name} filters={filters} onChange={onChange} />
      ))}
    </FilterBar>
  );
}
