import { array, number, object, string, type InferType } from 'yup';
import { CONTENT_KINDS } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { serialIdSchema, timestampSchema, uuidSchema } from '../core/fields';
import { reportReasonSchema } from '../core/report-reasons';
import { userSchema } from './profiles';

const deletionInputSchema = object({
  /** Whether the member's content stays under "Deleted user" or is erased too. */
  posts: string()
    .oneOf(['keep', 'delete'] as const)
    .required(),
});
export type PostsChoice = InferType<typeof deletionInputSchema>['posts'];

const exportedContentSchema = object({
  id: serialIdSchema.required(),
  status: string().required(),
  hiddenReason: reportReasonSchema.nullable().defined(),
  createdAt: timestampSchema.required(),
  editedAt: timestampSchema.nullable().defined(),
});
export type ExportedContent = InferType<typeof exportedContentSchema>;

const exportedChildSchema = exportedContentSchema.shape({
  parentId: serialIdSchema.required(),
  parentType: string().oneOf(CONTENT_KINDS).required(),
  body: string().defined(),
});

const dataExportSchema = object({
  exportedAt: timestampSchema.required(),
  account: object({ email: string().required(), createdAt: timestampSchema.required() }).required(),
  profile: userSchema.required(),
  /** The avatar as a `data:` URL. */
  avatarImage: string().nullable().defined(),
  sessions: array(
    object({
      expiresAt: timestampSchema.required(),
      pushToken: string().nullable().defined(),
      pushLocale: string().nullable().defined(),
    }),
  ).required(),
  experiences: array(
    exportedContentSchema.shape({
      appName: string().required(),
      partnerGender: string().required(),
      partnerAgeBand: string().required(),
      satisfaction: number().integer().required(),
      outcome: string().nullable().defined(),
      troubleTags: array(string().required()).required(),
      body: string().defined(),
    }),
  ).required(),
  questions: array(
    exportedContentSchema.shape({
      category: string().required(),
      title: string().required(),
      body: string().defined(),
      helpfulReplyId: serialIdSchema.nullable().defined(),
    }),
  ).required(),
  replies: array(exportedChildSchema).required(),
  spots: array(
    exportedContentSchema.shape({
      name: string().required(),
      address: string().defined(),
      category: string().required(),
      lat: number().required(),
      lng: number().required(),
    }),
  ).required(),
  spotComments: array(exportedChildSchema).required(),
  reactions: array(
    object({
      experienceId: serialIdSchema.required(),
      kind: string().required(),
      createdAt: timestampSchema.required(),
    }),
  ).required(),
  spotLikes: array(
    object({ spotId: serialIdSchema.required(), createdAt: timestampSchema.required() }),
  ).required(),
  blocks: array(
    object({ userId: uuidSchema.required(), nickname: string().nullable().defined() }),
  ).required(),
  /** The reports that the member filed, without the copy of the reported text. */
  reports: array(
    object({
      targetType: string().required(),
      targetId: string().required(),
      reason: reportReasonSchema.required(),
      note: string().nullable().defined(),
      createdAt: timestampSchema.required(),
    }),
  ).required(),
  /** The actions on the member and their content, without the moderator or the reporters. */
  moderationActions: array(
    object({
      action: string().required(),
      targetType: string().required(),
      targetId: string().nullable().defined(),
      reason: reportReasonSchema.nullable().defined(),
      createdAt: timestampSchema.required(),
    }),
  ).required(),
  inbox: array(
    object({
      kind: string().required(),
      contentId: serialIdSchema.nullable().defined(),
      createdAt: timestampSchema.required(),
    }),
  ).required(),
});
export type DataExport = InferType<typeof dataExportSchema>;

export const accountEndpoints = {
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. From then on its tokens are refused with account_deleted',
    access: 'member',
    input: deletionInputSchema,
  }),
  exportData: defineEndpoint({
    method: 'GET',
    path: '/me/export',
    summary: "Get all of the member's data, hidden content included",
    access: 'member',
    response: dataExportSchema,
  }),
};
