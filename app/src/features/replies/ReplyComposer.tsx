import {
  REPLY_BODY_LIMIT,
  replyEndpoints,
  replyFormSchema,
  type Reply,
} from '@atobanashi/contract/features/replies';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useDraftForm } from '../../core/forms/use-draft-form';
import { Composer } from '../../ui/form/Composer';
import { refetchThread } from './refetch-thread';

interface ReplyComposerProps {
  parentId: string;
  label: string;
  onSent(reply: Reply): void;
}

export function ReplyComposer({ parentId, label, onSent }: ReplyComposerProps): ReactNode {
  const account = useAccount();
  const draftForm = useDraftForm({
    draftKey: `reply.${parentId}`,
    schema: replyFormSchema,
    defaultValues: { body: '' },
    async sendValues({ body }, idempotencyKey) {
      const reply = await account.callApi(
        replyEndpoints.createReply,
        { parentId, body },
        { idempotencyKey },
      );
      account.entities.putContents([reply]);
      refetchThread(account, parentId);
      return reply;
    },
    onSent,
  });
  return <Composer draftForm={draftForm} label={label} limit={REPLY_BODY_LIMIT} />;
}
