import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ChipGroup } from '../../ui/Chip';
import { getReasonOptions } from '../../ui/content/reason-labels';
import { Field } from '../../ui/form/Field';

interface ReasonFieldProps {
  /** Undefined stands for the most reported reason, which is offered only with `hasReports`. */
  value: ReportReason | undefined;
  onChange(reason: ReportReason | undefined): void;
  hasReports: boolean;
  hint?: string;
}

/** Chooses the rule that the affected member is told. */
export function ReasonField({ value, onChange, hasReports, hint }: ReasonFieldProps): ReactNode {
  const { t, i18n } = useLingui();
  const label = t`Reason shown to them`;
  const defaultOptions = hasReports ? [{ value: undefined, label: t`Most reported` }] : [];
  return (
    <Field label={label} hint={hint}>
      <ChipGroup<ReportReason | undefined>
        label={label}
        options={[...defaultOptions, ...getReasonOptions(i18n)]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
