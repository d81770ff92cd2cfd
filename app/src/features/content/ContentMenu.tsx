import { hasErrorCode } from '@atobanashi/contract/core/errors';
import { isWithinEditWindow } from '@atobanashi/contract/core/content';
import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import type { AnyContent } from '../../core/data/content-types';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Layout';
import { MenuRow } from '../../ui/MenuRow';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { ReaderMenuSheet } from './ReaderMenuSheet';

interface ContentMenuProps {
  content: AnyContent;
  /** Calls the kind's delete endpoint. */
  sendDelete(): Promise<unknown>;
  /** Replaces the confirmation's default account of what deleting does. */
  deleteMessage?: string;
  onDeleted?(): void;
  /** Omitted for a kind that cannot be edited. */
  onEdit?(): void;
}

/** The "…" button of any piece of content. */
export const ContentMenu = observer(function ContentMenu(props: ContentMenuProps): ReactNode {
  const { t } = useLingui();
  const { user } = useAccount();
  const { openSheet } = useSheet();
  const isOwn = props.content.author?.id === user.id;
  return (
    <IconButton
      icon={Ellipsis}
      label={t`Menu`}
      variant="muted"
      onPress={() =>
        openSheet(
          isOwn ? <AuthorMenuSheet {...props} /> : <ReaderMenuSheet content={props.content} />,
        )
      }
    />
  );
});

function AuthorMenuSheet({
  content,
  sendDelete,
  deleteMessage,
  onDeleted,
  onEdit,
}: ContentMenuProps): ReactNode {
  const { t } = useLingui();
  const { entities } = useAccount();
  const { openSheet, closeSheet } = useSheet();
  const showToast = useToast();
  const isEditable = isWithinEditWindow(content.createdAt, new Date());

  function startEditing(): void {
    closeSheet();
    onEdit?.();
  }

  async function deleteContent(): Promise<void> {
    await sendDelete().catch((error: unknown) => {
      // A retry after a lost response finds the content already deleted.
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
    onDeleted?.();
    // A spot with other members' comments returns as a newer version without an author.
    entities.removeContent(content.id, content.kind === 'spot' ? content.version : Infinity);
    showToast(t`Deleted`);
  }

  function confirmDelete(): void {
    openSheet(
      <ConfirmSheet
        title={t`Delete this?`}
        message={deleteMessage ?? t`The text is erased for everyone. This can't be undone.`}
        confirmLabel={t`Delete`}
        onConfirm={deleteContent}
      />,
    );
  }

  return (
    <Sheet title={t`Menu`}>
      <Column>
        {onEdit && isEditable && <MenuRow icon={Pencil} label={t`Edit`} onPress={startEditing} />}
        <MenuRow icon={Trash} label={t`Delete`} isDestructive onPress={confirmDelete} />
        {onEdit && !isEditable && (
          <Text variant="caption" color="textMuted">
            {t`Posts can be edited for 24 hours only.`}
          </Text>
        )}
      </Column>
    </Sheet>
  );
}
