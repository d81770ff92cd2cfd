import type { Report } from '@atobanashi/contract/features/moderation';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Chip } from '../../ui/Chip';
import { Entry } from '../../ui/content/Entry';
import { REASON_LABELS } from '../../ui/content/reason-labels';
import { formatRelativeTime } from '../../ui/content/relative-time';
import { Column, Row } from '../../ui/Layout';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ModerationStore } from './moderation-store';
import { Quotation } from './Quotation';

const CLOSED_STATUS_LABELS = { dismissed: msg`Dismissed`, actioned: msg`Upheld` };

interface ReportRowProps {
  report: Report;
  /** The target's text now. The reported copy is shown only if it differs. */
  currentText: string | undefined;
}

export function ReportRow({ report, currentText }: ReportRowProps): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <Entry>
      <Row isWrapping gap="sm">
        <Tag tone="strong" label={t(REASON_LABELS[report.reason])} />
        {report.status !== 'open' && <Tag label={t(CLOSED_STATUS_LABELS[report.status])} />}
        <Text variant="caption" color="textMuted">
          {formatRelativeTime(i18n, report.createdAt)}
        </Text>
      </Row>
      {report.note !== null && <Text selectable>{report.note}</Text>}
      {report.reportedText !== currentText && (
        <Quotation label={t`As reported`} text={report.reportedText} />
      )}
      {report.reporter ? (
        <ReporterRecord reporter={report.reporter} />
      ) : (
        <Text variant="label">
          {report.isAutomaticFlag
            ? t`Automatic flag`
            : t`This is about you, so the reporter and their note aren't shown.`}
        </Text>
      )}
    </Entry>
  );
}

function ReporterRecord({ reporter }: { reporter: NonNullable<Report['reporter']> }): ReactNode {
  const { t } = useLingui();
  const store = useAccount().getStore(ModerationStore);
  const navigation = useRootNavigation();
  const { openSheet } = useSheet();
  const { id, openCount, actionedCount, dismissedCount } = reporter;
  const nickname = reporter.profile?.nickname ?? t`Deleted user`;

  function confirmDismissal(): void {
    openSheet(
      <ConfirmSheet
        title={t`Dismiss all open reports by ${nickname}?`}
        message={t`Content that was hidden automatically because of them is shown again. Other members' reports stay open.`}
        confirmLabel={t`Dismiss reports`}
        onConfirm={() => store.dismissReporter(id)}
      />,
    );
  }

  return (
    <Column>
      <Text variant="label">{t`Reported by ${nickname}`}</Text>
      <Text variant="caption" color="textMuted">
        {t`Their reports: ${actionedCount} upheld, ${dismissedCount} dismissed, ${openCount} open`}
      </Text>
      <Row isWrapping gap="sm">
        {reporter.profile && (
          <Chip
            role="button"
            label={t`See the reporter`}
            isSelected={false}
            onPress={() => navigation.push('Review', { targetType: 'user', targetId: id })}
          />
        )}
        {openCount > 0 && (
          <Chip
            role="button"
            label={t`Dismiss all of theirs`}
            isSelected={false}
            onPress={confirmDismissal}
          />
        )}
      </Row>
    </Column>
  );
}
