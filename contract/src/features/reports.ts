import { object, string, type InferType } from 'yup';
import { CONTENT_KINDS } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { defineUnfilteredText, serialIdSchema, uuidSchema, type TextLimit } from '../core/fields';
import { reportReasonSchema } from '../core/report-reasons';

export const TARGET_TYPES = [...CONTENT_KINDS, 'user'] as const;

export const REPORT_NOTE_LIMIT: TextLimit = { min: 0, max: 300, isMultiline: true };

/** Identifies what a report or a moderation action is about. */
export const targetKeySchema = object({
  targetType: string().oneOf(TARGET_TYPES).required(),
  targetId: string()
    .required()
    .when('targetType', ([targetType]) =>
      (targetType === 'user' ? uuidSchema : serialIdSchema).required(),
    ),
});
export type TargetKey = InferType<typeof targetKeySchema>;

export const reportFormSchema = object({
  reason: reportReasonSchema.required(),
  note: defineUnfilteredText(REPORT_NOTE_LIMIT),
});

const reportInputSchema = targetKeySchema.concat(reportFormSchema);
export type ReportInput = InferType<typeof reportInputSchema>;

export const reportEndpoints = {
  createReport: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report content or a user, once for each member and target',
    access: 'activeMember',
    isIdempotent: true,
    input: reportInputSchema,
  }),
  getContactAddress: defineEndpoint({
    method: 'GET',
    path: '/contact-address',
    summary: 'Get the e-mail address that takes appeals',
    access: 'member',
    response: object({ email: string().required() }),
  }),
};
