import { useLingui } from '@lingui/react/macro';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import { useSheet } from '../sheet/SheetProvider';

/** Returns a function that asks before a form without a draft is left, and then calls `leaveForm`. */
export function useDiscardPrompt(): (leaveForm: () => Promise<void> | void) => void {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  return (leaveForm) =>
    openSheet(
      <ConfirmSheet
        title={t`Leave without saving?`}
        message={t`What you have entered here will be erased.`}
        confirmLabel={t`Discard`}
        onConfirm={leaveForm}
      />,
    );
}
