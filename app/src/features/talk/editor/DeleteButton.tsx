import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/IconButton';
import { ConfirmSheet } from '../../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../../ui/sheet/SheetProvider';

interface DeleteButtonProps {
  title: string;
  message: string;
  onConfirm(): Promise<void>;
}

/** A header button that asks `title` before it deletes. */
export function DeleteButton(confirmation: DeleteButtonProps): ReactNode {
  const { t } = useLingui();
  const { openSheet } = useSheet();
  return (
    <IconButton
      icon={Trash}
      label={t`Delete`}
      variant="muted"
      onPress={() => openSheet(<ConfirmSheet {...confirmation} confirmLabel={t`Delete`} />)}
    />
  );
}
