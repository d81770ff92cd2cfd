import { reportEndpoints } from '@atobanashi/contract/features/reports';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../core/context';
import { getQueryKey } from '../core/data/query-client';
import { REASON_LABELS } from './content/reason-labels';
import { Notice } from './Notice';

export const SuspensionBanner = observer(function SuspensionBanner(): ReactNode {
  const { t } = useLingui();
  const { user, callApi } = useAccount();
  const { data: contact } = useQuery({
    queryKey: getQueryKey(reportEndpoints.getContactAddress),
    queryFn: () => callApi(reportEndpoints.getContactAddress, {}),
    meta: { isPersisted: true, holdsContentIds: false },
  });
  const reason = t(REASON_LABELS[user.suspensionReason ?? 'other']);
  const email = contact?.email;
  const lines = [
    t`Your account is suspended (reason: ${reason}). You can read, but not post, reply or react.`,
    email && t`Contact: ${email}`,
  ];
  return <Notice isBanner isError icon={CirclePause} message={lines.filter(Boolean).join('\n')} />;
});
