import { hasErrorCode } from '@atobanashi/contract/core/errors';
import {
  REPORT_NOTE_LIMIT,
  reportEndpoints,
  reportFormSchema,
  type TargetKey,
} from '@atobanashi/contract/features/reports';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useDraftForm } from '../../core/forms/use-draft-form';
import { Button } from '../../ui/Button';
import { getReasonOptions } from '../../ui/content/reason-labels';
import { ChipField } from '../../ui/form/ChipField';
import { SaveError } from '../../ui/form/SaveError';
import { TextField } from '../../ui/form/TextField';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { useToast } from '../../ui/Toast';

interface ReportSheetProps {
  title: string;
  target: TargetKey;
}

export const ReportSheet = observer(function ReportSheet({
  title,
  target,
}: ReportSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const { callApi, canWrite } = useAccount();
  const { closeSheet } = useSheet();
  const showToast = useToast();
  // A draft, so that a tap outside the sheet does not lose the note.
  const { form, submitForm, isSaving, saveError } = useDraftForm({
    draftKey: `report.${target.targetId}`,
    schema: reportFormSchema,
    defaultValues: { note: '' },
    async sendValues(values) {
      try {
        await callApi(reportEndpoints.createReport, { ...target, ...values });
        return t`Thanks, we'll review it.`;
      } catch (error) {
        if (hasErrorCode(error, 'already_exists')) return t`You have already reported this.`;
        throw error;
      }
    },
    onSent(confirmation) {
      closeSheet();
      showToast(confirmation);
    },
  });

  return (
    <Sheet
      title={title}
      footer={
        <>
          <SaveError error={saveError} />
          <Button
            label={t`Send report`}
            isBusy={isSaving}
            isDisabled={!canWrite}
            onPress={submitForm}
          />
        </>
      }
    >
      <ChipField
        control={form.control}
        name="reason"
        label={t`Reason`}
        options={getReasonOptions(i18n)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t`Note (optional)`}
        hint={t`They are never told who reported them, or what you write here.`}
        limit={REPORT_NOTE_LIMIT}
      />
    </Sheet>
  );
});
