import { SATISFACTION_LEVELS } from '@atobanashi/contract/features/experiences';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { FilterBar, FilterChip } from '../../ui/list/FilterBar';
import { FeedStore } from './feed-store';
import { getAppOptions } from './labels';

const SATISFACTION_OPTIONS = SATISFACTION_LEVELS.map((value) => ({
  value,
  label: `★${value}`,
})).reverse();

export const FeedFilterBar = observer(function FeedFilterBar(): ReactNode {
  const { t, i18n } = useLingui();
  const { filters, setFilters } = useAccount().getStore(FeedStore);
  return (
    <FilterBar>
      <FilterChip
        label={t`App`}
        options={getAppOptions(i18n)}
        value={filters.appName}
        onChange={(appName) => setFilters({ ...filters, appName })}
      />
      <FilterChip
        label={t`Satisfaction`}
        options={SATISFACTION_OPTIONS}
        value={filters.satisfaction}
        onChange={(satisfaction) => setFilters({ ...filters, satisfaction })}
      />
    </FilterBar>
  );
});
