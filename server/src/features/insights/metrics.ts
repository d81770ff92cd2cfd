import { SATISFACTION_LEVELS, TROUBLE_TAGS } from '@atobanashi/contract/features/experiences';
import { MIN_AUTHOR_COUNT, type AppInsight } from '@atobanashi/contract/features/insights';
import { sql, type RawBuilder } from 'kysely';

/** The weight of one author in one app, which their posts there share equally. */
const AUTHOR_WEIGHT = 1_000_000_000;
const FIGURE_DECIMALS = 4;

/** In `app_totals`, the value of a partner column that does not narrow the row. */
export const ALL_PARTNERS = 'all';

/** Aggregates the share of an author's posts that meet `condition`, of those where it is not null. */
function weighPosts(condition: RawBuilder<unknown>): RawBuilder<string | null> {
  return sql`${sql.lit(AUTHOR_WEIGHT)} * count(*) FILTER (WHERE ${condition}) / nullif(count(${condition}), 0)`;
}

/** Aggregates over one author's rows of `counted_experiences`, by metric name. */
export const METRIC_WEIGHTS = {
  authors: weighPosts(sql`true`),
  outcomeAuthors: sql`${sql.lit(AUTHOR_WEIGHT)} * least(count(outcome), 1)`,
  metAgain: weighPosts(sql`outcome IN ('meetingAgain', 'couple')`),
  anyTrouble: weighPosts(sql`cardinality(trouble_tags) > 0`),
  ...Object.fromEntries([
    ...SATISFACTION_LEVELS.map(
      (level) =>
        [`satisfaction:${level}`, weighPosts(sql`satisfaction = ${sql.lit(level)}`)] as const,
    ),
    ...TROUBLE_TAGS.map(
      (tag) => [`trouble:${tag}`, weighPosts(sql`${sql.lit(tag)} = ANY (trouble_tags)`)] as const,
    ),
  ]),
};

function roundFigure(value: number): number {
  return Number(value.toFixed(FIGURE_DECIMALS));
}

/** Converts an app's total weights by metric name to figures, under the `MIN_AUTHOR_COUNT` rule. */
export function toAppInsight(appName: string, weights: Record<string, number> = {}): AppInsight {
  const countAuthors = (metric: string): number => (weights[metric] ?? 0) / AUTHOR_WEIGHT;
  const authorCount = countAuthors('authors');
  const outcomeAuthorCount = countAuthors('outcomeAuthors');
  const hasFigures = authorCount >= MIN_AUTHOR_COUNT;
  const getShare = (metric: string): number => roundFigure(countAuthors(metric) / authorCount);
  const satisfactionSum = SATISFACTION_LEVELS.reduce(
    (sum, level) => sum + level * countAuthors(`satisfaction:${level}`),
    0,
  );
  return {
    appName,
    authorCount,
    meanSatisfaction: hasFigures ? roundFigure(satisfactionSum / authorCount) : null,
    satisfactionShares: hasFigures
      ? SATISFACTION_LEVELS.map((level) => ({
          satisfaction: level,
          share: getShare(`satisfaction:${level}`),
        }))
      : null,
    outcomeAuthorCount,
    metAgainShare:
      outcomeAuthorCount >= MIN_AUTHOR_COUNT
        ? roundFigure(countAuthors('metAgain') / outcomeAuthorCount)
        : null,
    anyTroubleShare: hasFigures ? getShare('anyTrouble') : null,
    troubleShares: hasFigures
      ? TROUBLE_TAGS.map((tag) => ({ troubleTag: tag, share: getShare(`trouble:${tag}`) }))
      : null,
  };
}
