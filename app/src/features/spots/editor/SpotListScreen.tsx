import { takeCharacters, trimText } from '@atobanashi/contract/core/text';
import { SPOT_NAME_LIMIT, spotEndpoints } from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../../core/data/use-paged-query';
import type { ScreenProps } from '../../../core/navigation';
import { useDebouncedValue } from '../../../core/use-debounced-value';
import { ChipGroup } from '../../../ui/Chip';
import { Entry } from '../../../ui/content/Entry';
import { EmptyState } from '../../../ui/EmptyState';
import { TextInput } from '../../../ui/form/TextInput';
import { Column } from '../../../ui/Layout';
import { PagedList } from '../../../ui/list/PagedList';
import { Screen } from '../../../ui/Screen';
import { SPACE } from '../../../ui/tokens';
import { SpotRow } from '../SpotRow';

const DEBOUNCE_MS = 250;

/** Every spot, for a moderator to find one and edit it. */
export function SpotListScreen({ navigation }: ScreenProps<'ManageSpots'>): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [only, setOnly] = useState<'featured' | 'hidden'>();
  const name = useDebouncedValue(takeCharacters(trimText(text), SPOT_NAME_LIMIT.max), DEBOUNCE_MS);
  const query = usePagedQuery(
    spotEndpoints.listSpotsForModeration,
    { q: name || undefined, only },
    { isPersisted: false },
  );
  return (
    <Screen title={t`Spots`}>
      <Column gap="xs" style={styles.filters}>
        <TextInput
          label={t`Search by name`}
          placeholder={t`Search by name`}
          value={text}
          onChangeText={setText}
          enterKeyHint="search"
        />
        <ChipGroup<typeof only>
          label={t`Spots`}
          options={[
            { value: undefined, label: t`All` },
            { value: 'featured', label: t`Featured` },
            { value: 'hidden', label: t`Hidden` },
          ]}
          value={only}
          onChange={setOnly}
        />
      </Column>
      <PagedList
        query={query}
        emptyState={<EmptyState icon={MapPin} message={t`No spot matches.`} />}
        renderItem={(spot) => (
          <Entry>
            <SpotRow spot={spot} onPress={() => navigation.navigate('EditSpot', { id: spot.id })} />
          </Entry>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.page, paddingTop: SPACE.xs },
});
