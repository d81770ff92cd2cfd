import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../../ui/Button';

export function OpenHomeButton(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <Button
      variant="secondary"
      label={t`Read experiences`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
    />
  );
}
