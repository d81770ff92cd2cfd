import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../../core/context';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';
import { FilterBar } from '../../../ui/list/FilterBar';
import { CATEGORIES, getCategoryOptions } from '../categories';
import { MapStore } from './map-store';

export const CategoryChips = observer(function CategoryChips(): ReactNode {
  const { t, i18n } = useLingui();
  const { category, setCategory } = useAccount().getStore(MapStore);
  const options = [{ value: undefined, label: t`All` }, ...getCategoryOptions(i18n)];
  return (
    <FilterBar>
      <Row role="radiogroup" aria-label={t`Category`} gap="sm">
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            icon={value && CATEGORIES[value].icon}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </Row>
    </FilterBar>
  );
});
