import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useAccount, useApp } from '../../core/context';
import type { DraftForm } from '../../core/forms/use-draft-form';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { useSheet } from '../sheet/SheetProvider';
import { Text } from '../Text';
import { FormBody } from './FormBody';
import { SaveError } from './SaveError';

interface PostFormScreenProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  draftForm: DraftForm<Values>;
  /** Names the invalid fields beside the button, since they may be scrolled out of view. */
  fieldLabels: Partial<Record<keyof Values, string>>;
  children: ReactNode;
}

/** The frame of a form that publishes something: the rules reminder, the draft and the submit button. */
export const PostFormScreen = observer(function PostFormScreen<Values extends FieldValues>({
  title,
  submitLabel,
  draftForm,
  fieldLabels,
  children,
}: PostFormScreenProps<Values>): ReactNode {
  const { t } = useLingui();
  const { canWrite } = useAccount();
  const { isOnline } = useApp().connectivity;
  const { openSheet } = useSheet();
  const navigation = useRootNavigation();
  const { errors } = useFormState({ control: draftForm.form.control });
  const invalidFields = Object.entries(fieldLabels)
    .flatMap(([name, label]) => (name in errors ? [label] : []))
    .join(' / ');

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        title={t`Discard this draft?`}
        message={t`What you have entered here will be erased.`}
        confirmLabel={t`Discard`}
        onConfirm={() => {
          draftForm.discardDraft();
          navigation.goBack();
        }}
      />,
    );
  }

  return (
    <Screen
      title={title}
      actions={
        draftForm.hasDraft && (
          <IconButton
            icon={Trash}
            label={t`Discard draft`}
            variant="muted"
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <>
          {invalidFields !== '' && (
            <Notice isError icon={CircleAlert} message={t`Check: ${invalidFields}`} />
          )}
          {isOnline || !draftForm.hasDraft ? (
            <SaveError error={draftForm.saveError} />
          ) : (
            <Notice
              icon={WifiOff}
              message={t`Your draft is saved on this device. Send it once you are back online.`}
            />
          )}
          <Button
            label={submitLabel}
            isBusy={draftForm.isSaving}
            isDisabled={!canWrite}
            onPress={draftForm.submitForm}
          />
        </>
      }
    >
      <FormBody control={draftForm.form.control}>
        {/* First, because a member can submit without scrolling past the optional fields. */}
        <Notice
          icon={ShieldCheck}
          message={t`Leave out names, workplaces and contact details. The rules also forbid slander, soliciting and sexual content.`}
        />
        {children}
        <Text variant="caption" color="textMuted" isCentered>
          {t`Your draft is kept on this device until you send it.`}
        </Text>
      </FormBody>
    </Screen>
  );
});
