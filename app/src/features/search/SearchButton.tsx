import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { IconButton } from '../../ui/IconButton';

export function SearchButton(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <IconButton icon={Search} label={t`Search`} onPress={() => navigation.navigate('Search')} />
  );
}
