import { replyEndpoints } from '@atobanashi/contract/features/replies';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { getQueryKey } from '../../core/data/query-client';
import { SectionHeading } from '../../ui/SectionHeading';

interface LinkedReplyProps {
  id: string;
  parentId: string;
  renderReply(id: string): ReactNode;
}

/** The reply that an inbox entry names, whichever page it lies on. Renders nothing until it has loaded. */
export const LinkedReply = observer(function LinkedReply({
  id,
  parentId,
  renderReply,
}: LinkedReplyProps): ReactNode {
  const { t } = useLingui();
  const { callApi, entities } = useAccount();
  useQuery({
    queryKey: getQueryKey(replyEndpoints.getReply, { id }),
    async queryFn() {
      entities.putContents([await callApi(replyEndpoints.getReply, { id })]);
      return id;
    },
    gcTime: 0,
  });
  if (entities.getContent('reply', id)?.parentId !== parentId) return null;
  return (
    <>
      <SectionHeading title={t`From your inbox`} />
      {renderReply(id)}
    </>
  );
});
