import { array, number, object, string, type InferType } from 'yup';
import { defineEndpoint } from '../core/endpoint';
import { partnerFiltersSchema, TROUBLE_TAGS } from './experiences';

/** A figure whose denominator has fewer authors is null. */
export const MIN_AUTHOR_COUNT = 5;

const countSchema = number().integer().required();
const shareSchema = number().meta({ description: '0 to 1' }).defined();

const appInsightSchema = object({
  /** An app of the catalog, or `OTHER_APPS` for the rest together. */
  appName: string().required(),
  /** The denominator of every figure except `metAgainShare`. */
  authorCount: countSchema,
  meanSatisfaction: number().nullable().defined(),
  satisfactionShares: array(object({ satisfaction: countSchema, share: shareSchema }))
    .nullable()
    .defined(),
  /** The authors who stated an outcome: the denominator of `metAgainShare`. */
  outcomeAuthorCount: countSchema,
  metAgainShare: shareSchema.nullable(),
  anyTroubleShare: shareSchema.nullable(),
  troubleShares: array(
    object({ troubleTag: string().oneOf(TROUBLE_TAGS).required(), share: shareSchema }),
  )
    .nullable()
    .defined(),
});
export type AppInsight = InferType<typeof appInsightSchema>;

export const insightEndpoints = {
  compareApps: defineEndpoint({
    method: 'GET',
    path: '/insights/apps',
    summary: 'Compare apps by the visible experiences of the last 12 months, most authors first',
    access: 'member',
    input: partnerFiltersSchema,
    response: object({ items: array(appInsightSchema).required() }),
  }),
};
