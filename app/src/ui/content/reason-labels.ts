import { REPORT_REASONS, type ReportReason } from '@atobanashi/contract/core/report-reasons';
import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ChipOption } from '../Chip';

export const REASON_LABELS: Record<ReportReason, MessageDescriptor> = {
  slander: msg`Slander`,
  solicitation: msg`Soliciting or recruiting`,
  personalInfo: msg`Personal information`,
  sexual: msg`Sexual content`,
  other: msg`Other`,
};

export function getReasonOptions(i18n: I18n): ChipOption<ReportReason>[] {
  return REPORT_REASONS.map((value) => ({ value, label: i18n._(REASON_LABELS[value]) }));
}
