import { insightEndpoints } from '@atobanashi/contract/features/insights';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useAccount, useApp } from '../../core/context';
import { getQueryKey } from '../../core/data/query-client';
import { FilterBar } from '../../ui/list/FilterBar';
import { Skeleton } from '../../ui/list/Skeleton';
import { LoadError } from '../../ui/LoadError';
import { RefetchError } from '../../ui/RefetchError';
import { Screen } from '../../ui/Screen';
import { SegmentTabs } from '../../ui/SegmentTabs';
import { FeedFilterChip } from '../experiences/FeedFilterChip';
import { Comparison } from './Comparison';
import { ComparisonStore, type Measure } from './comparison-store';
import { MEASURES } from './measures';

const REFETCH_INTERVAL_MS = 50_000;

export const CompareAppsScreen = observer(function CompareAppsScreen(): ReactNode {
  const { t } = useLingui();
  const { isOnline, isForeground } = useApp().connectivity;
  const account = useAccount();
  const { filters, measure, setFilters, setMeasure } = account.getStore(ComparisonStore);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: getQueryKey(insightEndpoints.compareApps, filters),
    queryFn: () => account.callApi(insightEndpoints.compareApps, filters),
    staleTime: 0,
    refetchInterval: isOnline && isForeground && REFETCH_INTERVAL_MS,
    meta: { isPersisted: true, holdsContentIds: false },
  });
  const measureOptions = (Object.keys(MEASURES) as Measure[]).map((value) => ({
    value,
    label: t(MEASURES[value].label),
  }));

  function renderBody(): ReactNode {
    if (data) return <Comparison insights={data.items} />;
    return error && !isFetching ? <LoadError error={error} onRetry={refetch} /> : <Skeleton />;
  }

  return (
    <Screen title={t`Compare apps`}>
      <FilterBar>
        <FeedFilterChip name="partnerGender" filters={filters} onChange={setFilters} />
        <FeedFilterChip name="partnerAgeBand" filters={filters} onChange={setFilters} />
      </FilterBar>
      <SegmentTabs options={measureOptions} value={measure} onChange={setMeasure} />
      {data && error && <RefetchError isFetching={isFetching} onRetry={refetch} />}
      <ScrollView key={measure} tabIndex={0}>
        {renderBody()}
      </ScrollView>
    </Screen>
  );
});
