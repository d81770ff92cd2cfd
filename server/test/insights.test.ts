import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import {
  hasMetAgain,
  type ExperienceInput,
  type PartnerFilters,
} from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import { assert, expect, test } from 'vitest';
import type { ApiClient } from '../dev/api-client';
import { DAY_MS } from '../src/core/clock';
import { refreshAppTotalsJob } from '../src/features/insights/totals';
import { experienceFieldsArbitrary, insertExperience } from './support/bulk-experiences';
import { createMember, postExperience } from './support/fixtures';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function getInsight(viewer: ApiClient, filters: PartnerFilters = {}, appName = 'Pairs') {
  const { items } = await viewer.callApi(api.compareApps, filters);
  const insight = items.find((item) => item.appName === appName);
  assert(insight);
  return insight;
}

async function postAsNewAuthor(input?: Partial<ExperienceInput>) {
  const author = await createMember(server);
  return { author, id: (await postExperience(author, input)).id };
}

/** Returns the first author and their post's id. */
async function postAsNewAuthors(authorCount: number, input?: Partial<ExperienceInput>) {
  const first = await postAsNewAuthor(input);
  await Promise.all(Array.from({ length: authorCount - 1 }, () => postAsNewAuthor(input)));
  return first;
}

async function setStatus(id: string, status: 'visible' | 'hidden') {
  await server.db.updateTable('content').set({ status }).where('id', '=', id).execute();
}

test('gives no figure for four authors, however many posts they have', async () => {
  const { author } = await postAsNewAuthors(4, { outcome: 'couple', troubleTags: ['scam'] });
  await postExperience(author, { outcome: 'ended' });

  expect(await getInsight(author)).toEqual({
    appName: 'Pairs',
    authorCount: 4,
    outcomeAuthorCount: 4,
    meanSatisfaction: null,
    satisfactionShares: null,
    metAgainShare: null,
    anyTroubleShare: null,
    troubleShares: null,
  });
});

test('weighs a prolific author once', async () => {
  await postAsNewAuthors(4, { satisfaction: 5 });
  const prolific = await createMember(server);
  for (const satisfaction of [1, 1, 1, 3]) await postExperience(prolific, { satisfaction });

  const insight = await getInsight(prolific);

  expect(insight).toMatchObject({ authorCount: 5, meanSatisfaction: 4.3 });
  expect(insight.satisfactionShares?.map(({ share }) => share)).toEqual([0.15, 0, 0.05, 0, 0.8]);
});

test('withholds metAgainShare until five authors have stated an outcome', async () => {
  await postAsNewAuthors(4, { outcome: 'meetingAgain' });
  const { author, id } = await postAsNewAuthors(2);
  expect(await getInsight(author)).toMatchObject({ meanSatisfaction: 4, metAgainShare: null });

  await author.callApi(api.updateExperience, { id, outcome: 'ended' });

  expect(await getInsight(author)).toMatchObject({ outcomeAuthorCount: 5, metAgainShare: 0.8 });
});

test('applies the five-author rule after narrowing', async () => {
  await postAsNewAuthors(4, { partnerAgeBand: '50+' });
  const { author } = await postAsNewAuthor();

  expect(await getInsight(author, { partnerAgeBand: '50+' })).toMatchObject({
    authorCount: 4,
    meanSatisfaction: null,
  });
});

test('stops counting a deleted post at once', async () => {
  const { author, id } = await postAsNewAuthors(5);
  await getInsight(author);

  await author.callApi(api.deleteExperience, { id });

  expect(await getInsight(author)).toMatchObject({ authorCount: 4, meanSatisfaction: null });
});

test('counts a hidden post only after it is restored', async () => {
  const { author, id } = await postAsNewAuthor();

  await setStatus(id, 'hidden');
  expect((await getInsight(author)).authorCount).toBe(0);
  await setStatus(id, 'visible');
  expect((await getInsight(author)).authorCount).toBe(1);
});

test('stops counting a post after 12 months without any write', async () => {
  await postAsNewAuthor();
  server.clock.advanceTime(364 * DAY_MS);
  const viewer = await createMember(server);
  expect((await getInsight(viewer)).authorCount).toBe(1);

  server.clock.advanceTime(DAY_MS);

  expect((await getInsight(viewer)).authorCount).toBe(0);
});

test('groups the apps outside the catalog', async () => {
  await postAsNewAuthor({ appName: 'まちの縁結び' });
  const { author } = await postAsNewAuthor({ appName: 'ごはん友だち' });

  expect((await getInsight(author, {}, 'other')).authorCount).toBe(2);
});

test('concurrent refreshes count each author once', async () => {
  const { author } = await postAsNewAuthors(3);

  await Promise.all(
    Array.from({ length: 4 }, () => refreshAppTotalsJob.run(server.services, null)),
  );

  expect((await getInsight(author)).authorCount).toBe(3);
});

test('a refresh drains a queue longer than one batch', async () => {
  const entries = Array.from({ length: 1200 }, () => ({ author_id: crypto.randomUUID() }));
  await server.db.insertInto('recount_queue').values(entries).execute();

  await refreshAppTotalsJob.run(server.services, null);

  expect(await server.db.selectFrom('recount_queue').selectAll().execute()).toEqual([]);
});

test('running totals equal a recount after random posts, hides and refreshes', async () => {
  const authors = await Promise.all(Array.from({ length: 10 }, () => createMember(server)));
  const steps = fc.sample(
    fc.record({
      author: fc.constantFrom(...authors),
      fields: experienceFieldsArbitrary,
      shouldRefresh: fc.constantFrom(false, false, true),
      isHidden: fc.constantFrom(false, false, false, true),
    }),
    { seed: 2, numRuns: 160, unbiased: true },
  );
  for (const { author, fields, shouldRefresh, isHidden } of steps) {
    const id = await insertExperience(server.db, author, fields);
    if (shouldRefresh) await refreshAppTotalsJob.run(server.services, null);
    if (isHidden) await setStatus(id, 'hidden');
  }
  const viewer = await createMember(server);
  const getMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  const narrowings: PartnerFilters[] = [
    {},
    { partnerGender: 'male' },
    { partnerAgeBand: '50+' },
    { partnerGender: 'female', partnerAgeBand: '40-49' },
  ];

  for (const filters of narrowings) {
    const countedSteps = steps.filter(
      ({ fields, isHidden }) =>
        !isHidden &&
        Object.entries({ ...filters, appName: 'Pairs' }).every(
          ([name, value]) => Reflect.get(fields, name) === value,
        ),
    );
    const recountMean = (getValue: (fields: (typeof steps)[number]['fields']) => number | null) => {
      const valuesByAuthor = authors.map((author) =>
        countedSteps
          .filter((step) => step.author === author)
          .flatMap((step) => getValue(step.fields) ?? []),
      );
      return expect.closeTo(
        getMean(valuesByAuthor.filter((values) => values.length > 0).map(getMean)),
        3,
      );
    };
    expect(await getInsight(viewer, filters)).toMatchObject({
      authorCount: new Set(countedSteps.map((step) => step.author)).size,
      meanSatisfaction: recountMean(({ satisfaction }) => satisfaction),
      metAgainShare: recountMean(({ outcome }) => outcome && Number(hasMetAgain(outcome))),
      anyTroubleShare: recountMean(({ troubleTags }) => Number(troubleTags.length > 0)),
      troubleShares: expect.arrayContaining([
        {
          troubleTag: 'scam',
          share: recountMean(({ troubleTags }) => Number(troubleTags.includes('scam'))),
        },
      ]),
    });
  }
});
