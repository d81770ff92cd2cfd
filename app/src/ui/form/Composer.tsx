import type { TextLimit } from '@atobanashi/contract/core/fields';
import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../core/context';
import type { DraftForm } from '../../core/forms/use-draft-form';
import { IconButton } from '../IconButton';
import { SaveError } from './SaveError';
import { TextField } from './TextField';

interface ComposerProps {
  draftForm: DraftForm<{ body: string }>;
  label: string;
  limit: TextLimit;
}

/** Only the button sends. Enter makes a new line, so confirming a kana conversion never posts. */
export const Composer = observer(function Composer({
  draftForm: { form, submitForm, isSaving, saveError },
  label,
  limit,
}: ComposerProps): ReactNode {
  const { t } = useLingui();
  const { canWrite } = useAccount();
  return (
    <>
      <SaveError error={saveError} />
      <TextField
        control={form.control}
        name="body"
        label={label}
        placeholder={label}
        limit={limit}
        readOnly={isSaving}
        style={styles.input}
        sendButton={
          <IconButton
            icon={ArrowUp}
            label={t`Send`}
            variant="filled"
            isDisabled={isSaving || !canWrite}
            onPress={submitForm}
          />
        }
      />
    </>
  );
});

const styles = StyleSheet.create({ input: { maxHeight: 126 } });
