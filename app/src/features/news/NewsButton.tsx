import { useLingui } from '@lingui/react/macro';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { IconButton } from '../../ui/IconButton';

export function NewsButton(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <IconButton icon={Newspaper} label={t`News`} onPress={() => navigation.navigate('News')} />
  );
}
