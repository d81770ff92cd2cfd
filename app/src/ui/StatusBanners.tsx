import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useApp } from '../core/context';
import { Notice } from './Notice';
import { SuspensionBanner } from './SuspensionBanner';

/** Conditions that apply to every screen. */
export const StatusBanners = observer(function StatusBanners(): ReactNode {
  const { t } = useLingui();
  const { connectivity, session } = useApp();
  return (
    <>
      {!connectivity.isOnline && <Notice isBanner icon={WifiOff} message={t`Offline`} />}
      {session.account?.user.status === 'suspended' && <SuspensionBanner />}
    </>
  );
});
