import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { FeatureLink } from '../../ui/FeatureLink';

export function CompareAppsLink(): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <FeatureLink
      isListHeader
      icon={ChartColumn}
      title={t`Compare apps`}
      description={t`Members' experiences in figures`}
      onPress={() => navigation.navigate('CompareApps')}
    />
  );
}
