import { string } from 'yup';

/** The community rules. A report, a hide and a suspension each name one. */
export const REPORT_REASONS = [
  'slander',
  'solicitation',
  'personalInfo',
  'sexual',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportReasonSchema = string().oneOf(REPORT_REASONS);
