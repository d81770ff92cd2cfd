import { object } from 'yup';
import { authorSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { uuidSchema } from '../core/fields';
import { definePage, pageInputSchema } from '../core/paging';

const blockInputSchema = object({ userId: uuidSchema.required() });

export const blockEndpoints = {
  listBlockedUsers: defineEndpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'List the users whom the member blocks, latest first',
    access: 'member',
    input: pageInputSchema,
    response: definePage(authorSchema),
  }),
  blockUser: defineEndpoint({
    method: 'PUT',
    path: '/blocks/:userId',
    summary: "Hide a user's content from the member",
    access: 'member',
    input: blockInputSchema,
  }),
  unblockUser: defineEndpoint({
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Stop blocking a user',
    access: 'member',
    input: blockInputSchema,
  }),
};
