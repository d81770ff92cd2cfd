import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { SaveError } from '../form/SaveError';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useSheet } from './SheetProvider';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  /** The sheet closes when this succeeds, and shows the error when it fails. */
  onConfirm(): Promise<void> | void;
}

/** Asks before an action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  const { t } = useLingui();
  const { closeSheet } = useSheet();
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => onConfirm() });
  return (
    <Sheet title={title}>
      <Text color="textMuted">{message}</Text>
      <SaveError error={error} />
      <Column gap="sm">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isPending}
          onPress={() => mutate(undefined, { onSuccess: closeSheet })}
        />
        <Button variant="secondary" label={t`Cancel`} onPress={closeSheet} />
      </Column>
    </Sheet>
  );
}
