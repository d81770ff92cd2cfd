import type { Author, Content } from '@atobanashi/contract/core/content';
import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { TargetKey } from '@atobanashi/contract/features/reports';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/form/Checkbox';
import { SaveError } from '../../ui/form/SaveError';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Text } from '../../ui/Text';
import { ReasonField } from './ReasonField';
import { useDecision } from './use-decision';

interface SanctionSheetProps {
  action: 'hide' | 'suspend';
  targets: (TargetKey & { content: Content | null; user: Author | null })[];
  /** With reports, the rule defaults to each target's most reported one. */
  hasReports: boolean;
}

/** Confirms a hide or a suspension, and chooses the rule that the member is told. */
export function SanctionSheet({ action, targets, hasReports }: SanctionSheetProps): ReactNode {
  const { t } = useLingui();
  const { closeSheet } = useSheet();
  const { mutate, isPending, error } = useDecision(targets);
  const canAlsoHide =
    action === 'suspend' && targets.some(({ content }) => content?.status === 'visible');
  const [reason, setReason] = useState<ReportReason>();
  const [shouldAlsoHide, setShouldAlsoHide] = useState(canAlsoHide);

  const contentCount = targets.filter(({ content }) => content !== null).length;
  const nicknames = [...new Set(targets.flatMap(({ user }) => user?.nickname ?? []))];
  const memberCount = nicknames.length;
  return (
    <Sheet
      title={
        action === 'hide' ? t`Hide content (${contentCount})` : t`Suspend members (${memberCount})`
      }
      footer={
        <>
          <SaveError error={error} />
          <Button
            variant="danger"
            label={action === 'hide' ? t`Hide` : t`Suspend`}
            isBusy={isPending}
            isDisabled={!hasReports && reason === undefined}
            onPress={() => mutate({ action, reason, shouldAlsoHide }, { onSuccess: closeSheet })}
          />
        </>
      }
    >
      {action === 'suspend' && <Text numberOfLines={3}>{nicknames.join(' / ')}</Text>}
      <ReasonField
        value={reason}
        onChange={setReason}
        hasReports={hasReports}
        hint={t`You can undo this from the log.`}
      />
      {canAlsoHide && (
        <Checkbox
          label={t`Also hide this content`}
          isChecked={shouldAlsoHide}
          onChange={setShouldAlsoHide}
        />
      )}
    </Sheet>
  );
}
