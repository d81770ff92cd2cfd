import { MBTI_TYPES } from '@atobanashi/contract/core/mbti';
import {
  ANY_TROUBLE,
  MET_AGAIN,
  SATISFACTION_LEVELS,
  type FeedFilters,
} from '@atobanashi/contract/features/experiences';
import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { ChipOption } from '../../ui/Chip';
import { FilterChip } from '../../ui/list/FilterBar';
import {
  getAgeBandOptions,
  getAppOptions,
  getGenderOptions,
  getOutcomeOptions,
  getTroubleOptions,
} from './labels';

type FilterDefinitions = {
  [Name in keyof Required<FeedFilters>]: {
    label: MessageDescriptor;
    isGrid?: boolean;
    getOptions(i18n: I18n): ChipOption<FeedFilters[Name]>[];
  };
};

const FILTERS: FilterDefinitions = {
  appName: { label: msg`App`, getOptions: getAppOptions },
  satisfaction: {
    label: msg`Satisfaction`,
    getOptions: () => SATISFACTION_LEVELS.map((value) => ({ value, label: `★${value}` })).reverse(),
  },
  partnerGender: { label: msg`Partner's gender`, getOptions: getGenderOptions },
  partnerAgeBand: { label: msg`Partner's age`, getOptions: getAgeBandOptions },
  outcome: {
    label: msg`What came next`,
    getOptions: (i18n) => [
      ...getOutcomeOptions(i18n),
      { value: MET_AGAIN, label: i18n._(msg`Meeting again or a couple`) },
    ],
  },
  troubleTag: {
    label: msg`Trouble`,
    getOptions: (i18n) => [
      { value: ANY_TROUBLE, label: i18n._(msg`Any trouble`) },
      ...getTroubleOptions(i18n),
    ],
  },
  authorMbti: {
    label: msg`Author's MBTI`,
    isGrid: true,
    getOptions: () => MBTI_TYPES.map((value) => ({ value, label: value })),
  },
};

export interface FeedFilterProps {
  filters: FeedFilters;
  onChange(filters: FeedFilters): void;
}

/** Edits the filter `name` within `filters`. */
export function FeedFilterChip({
  name,
  filters,
  onChange,
}: FeedFilterProps & { name: keyof FeedFilters }): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <FilterChip<string | number>
      label={t(FILTERS[name].label)}
      options={FILTERS[name].getOptions(i18n)}
      isGrid={FILTERS[name].isGrid}
      value={filters[name]}
      onChange={(value) => onChange({ ...filters, [name]: value })}
    />
  );
}
