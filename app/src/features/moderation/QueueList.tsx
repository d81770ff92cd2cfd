import { moderationEndpoints, type QueueItem } from '@atobanashi/contract/features/moderation';
import { useLingui } from '@lingui/react/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../core/data/use-paged-query';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Checkbox } from '../../ui/form/Checkbox';
import { Column, Row } from '../../ui/Layout';
import { PagedList } from '../../ui/list/PagedList';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { ActionButton, ActionButtons } from './ActionButtons';
import { QueueRow } from './QueueRow';
import { SanctionSheet } from './SanctionSheet';
import { useDecision } from './use-decision';

export function QueueList(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  // Reported text and reporters' notes stay out of the device's storage.
  const query = usePagedQuery(moderationEndpoints.listQueue, {}, { isPersisted: false });
  const [selectedIds, setSelectedIds] = useState(new Set<string>());
  const items = query.items ?? [];
  const loadedCount = items.length;
  const selectedItems = items.filter((item) => selectedIds.has(item.id));
  const selectedUserIds = new Set(selectedItems.map((item) => item.user?.id));
  const sameMemberItems = items.filter(
    (item) => item.user && selectedUserIds.has(item.user.id) && !selectedIds.has(item.id),
  );

  function toggleSelection(id: string): void {
    const ids = new Set(selectedIds);
    if (!ids.delete(id)) ids.add(id);
    setSelectedIds(ids);
  }

  return (
    <>
      {loadedCount > 0 && (
        <Column style={styles.selectAll}>
          <Checkbox
            label={t`Select all ${loadedCount} shown`}
            isChecked={selectedItems.length === loadedCount}
            onChange={(isChecked) =>
              setSelectedIds(new Set(isChecked ? items.map((item) => item.id) : []))
            }
          />
        </Column>
      )}
      <PagedList
        query={query}
        renderItem={(item) => (
          <QueueRow
            item={item}
            isSelected={selectedIds.has(item.id)}
            isSelecting={selectedItems.length > 0}
            onToggle={() => toggleSelection(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            message={t`Nothing is waiting. New reports appear here as they arrive.`}
          />
        }
      />
      {selectedItems.length > 0 && (
        <BulkActionBar
          items={selectedItems}
          sameMemberCount={sameMemberItems.length}
          onSelectSameMember={() =>
            setSelectedIds(new Set([...selectedIds, ...sameMemberItems.map((item) => item.id)]))
          }
        />
      )}
    </>
  );
}

interface BulkActionBarProps {
  items: QueueItem[];
  /** The number of loaded, unselected rows that concern a member of the selection. */
  sameMemberCount: number;
  onSelectSameMember(): void;
}

function BulkActionBar({
  items,
  sameMemberCount,
  onSelectSameMember,
}: BulkActionBarProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { openSheet } = useSheet();
  const selectedCount = items.length;
  return (
    <Column role="toolbar" gap="sm" style={styles.bulkBar}>
      <Row isWrapping style={styles.summary}>
        <Text variant="label">{t`${selectedCount} selected`}</Text>
        {sameMemberCount > 0 && (
          <Button
            variant="plain"
            label={t`Add ${sameMemberCount} by the same member`}
            onPress={onSelectSameMember}
          />
        )}
      </Row>
      <ActionButtons>
        <ActionButton
          label={t`Dismiss`}
          onPress={() => openSheet(<DismissSheet items={items} />)}
        />
        <ActionButton
          label={t`Hide`}
          isDisabled={items.every((item) => item.content === null)}
          onPress={() => openSheet(<SanctionSheet action="hide" targets={items} hasReports />)}
        />
        <ActionButton
          label={t`Suspend`}
          onPress={() => openSheet(<SanctionSheet action="suspend" targets={items} hasReports />)}
        />
      </ActionButtons>
    </Column>
  );
}

function DismissSheet({ items }: { items: QueueItem[] }): ReactNode {
  const { t } = useLingui();
  const { mutateAsync } = useDecision(items);
  const selectedCount = items.length;
  return (
    <ConfirmSheet
      title={t`Dismiss ${selectedCount} selected?`}
      message={t`Their reports are closed, and what was hidden automatically is shown again.`}
      confirmLabel={t`Dismiss reports`}
      onConfirm={() => mutateAsync({ action: 'dismiss' })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  selectAll: { paddingHorizontal: SPACE.page, backgroundColor: colors.surfaceMuted },
  summary: { justifyContent: 'space-between' },
  bulkBar: {
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
