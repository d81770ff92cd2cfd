import { array, object, string } from 'yup';
import { contentSchema } from '../core/content';
import { defineEndpoint } from '../core/endpoint';
import { serialIdSchema } from '../core/fields';

export const MAX_VERSION_IDS = 200;

function isIdList(text: string | undefined): boolean {
  const ids = text?.split(',') ?? [];
  return ids.length <= MAX_VERSION_IDS && ids.every((id) => serialIdSchema.isValidSync(id));
}

export const contentEndpoints = {
  listContentVersions: defineEndpoint({
    method: 'GET',
    path: '/content/versions',
    summary: 'List the version of each of ids that the member may still see',
    access: 'member',
    input: object({
      ids: string()
        .required()
        .test('idList', isIdList)
        .meta({ description: `Up to ${MAX_VERSION_IDS} content ids, separated by commas` }),
    }),
    response: object({ items: array(contentSchema.pick(['id', 'version'])).required() }),
  }),
};
