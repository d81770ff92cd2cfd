import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../core/context';
import type { DraftForm } from '../../core/forms/use-draft-form';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { useSheet } from '../sheet/SheetProvider';
import { FormBody } from './FormBody';
import { SaveError } from './SaveError';

interface SubmitAction {
  label: string;
  onPress(): void;
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  draftForm: DraftForm<Values>;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** Replaces the Save button. */
  primarySubmit?: SubmitAction;
  secondarySubmit?: SubmitAction;
  children: ReactNode;
}

/** The frame of a moderator's form: its submit buttons, errors and unsaved changes. */
export const EditorScreen = observer(function EditorScreen<Values extends FieldValues>({
  title,
  draftForm,
  actions,
  primarySubmit,
  secondarySubmit,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useLingui();
  const { canWrite } = useAccount();
  const { openSheet } = useSheet();
  const { form, isSaving, saveError, hasDraft, discardDraft, submitForm } = draftForm;
  const { errors } = useFormState({ control: form.control });

  function confirmRevert(): void {
    openSheet(
      <ConfirmSheet
        title={t`Undo your changes?`}
        message={t`What you have entered here will be erased.`}
        confirmLabel={t`Undo changes`}
        onConfirm={discardDraft}
      />,
    );
  }

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Notice isError icon={CircleAlert} message={t`Check what you entered`} />
      )}
      <SaveError error={saveError} />
      <Row isWrapping gap="sm">
        {secondarySubmit && (
          <Column style={styles.submit}>
            <Button {...secondarySubmit} variant="secondary" isDisabled={!canWrite || isSaving} />
          </Column>
        )}
        <Column style={styles.submit}>
          <Button
            label={t`Save`}
            onPress={submitForm}
            {...primarySubmit}
            isBusy={isSaving}
            isDisabled={!canWrite}
          />
        </Column>
      </Row>
    </>
  );
  return (
    <Screen title={title} actions={actions} footer={footer}>
      <FormBody control={form.control}>
        {children}
        {hasDraft && (
          <Notice
            icon={PencilLine}
            message={t`Unsaved changes are kept on this device.`}
            action={<Button variant="plain" label={t`Undo changes`} onPress={confirmRevert} />}
          />
        )}
      </FormBody>
    </Screen>
  );
});

const styles = StyleSheet.create({ submit: { flexGrow: 1 } });
