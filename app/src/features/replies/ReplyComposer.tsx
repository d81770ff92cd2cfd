import {
  REPLY_BODY_LIMIT,
  replyEndpoints,
  replyFormSchema,
  type Reply,
} from '@atobanashi/contract/features/replies';
import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../core/context';
import { useDraftForm } from '../../core/forms/use-draft-form';
import { SaveError } from '../../ui/form/SaveError';
import { TextField } from '../../ui/form/TextField';
import { IconButton } from '../../ui/IconButton';
import { refetchThread } from './refetch-thread';

interface ReplyComposerProps {
  parentId: string;
  label: string;
  onSent(reply: Reply): void;
}

/** Only the button sends. Enter makes a new line, so confirming a kana conversion never posts. */
export const ReplyComposer = observer(function ReplyComposer({
  parentId,
  label,
  onSent,
}: ReplyComposerProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { form, submitForm, isSaving, saveError } = useDraftForm({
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
  return (
    <>
      <SaveError error={saveError} />
      <TextField
        control={form.control}
        name="body"
        label={label}
        placeholder={label}
        limit={REPLY_BODY_LIMIT}
        readOnly={isSaving}
        style={styles.input}
        sendButton={
          <IconButton
            icon={ArrowUp}
            label={t`Send`}
            variant="filled"
            isDisabled={isSaving || !account.canWrite}
            onPress={submitForm}
          />
        }
      />
    </>
  );
});

const styles = StyleSheet.create({ input: { maxHeight: 126 } });
