import { useLingui } from '@lingui/react/macro';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useRootNavigation } from '../../core/navigation';
import { FeatureLink } from '../../ui/FeatureLink';

export function DateSafetyLink({ isListHeader }: { isListHeader?: boolean }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  return (
    <FeatureLink
      isListHeader={isListHeader}
      icon={ShieldAlert}
      title={t`Date safety`}
      description={t`Signs of a scam, and who to call`}
      onPress={() => navigation.navigate('DateSafety')}
    />
  );
}
