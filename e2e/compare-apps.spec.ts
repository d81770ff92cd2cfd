import type { ExperienceInput } from '@atobanashi/contract/features/experiences';
import { AxeBuilder } from '@axe-core/playwright';
import type { ReachableServer } from '../server/dev/api-client';
import { createMember, EXPERIENCE_INPUT, postExperience } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

const NO_SHOW_BODY = '待ち合わせの場所に誰も来ませんでした。';
const POSTS: Partial<ExperienceInput>[] = [
  { satisfaction: 5, outcome: 'couple' },
  { satisfaction: 4, outcome: 'meetingAgain' },
  { satisfaction: 4, outcome: 'undecided' },
  { satisfaction: 3, outcome: 'ended', partnerGender: 'female' },
  { satisfaction: 1, outcome: 'ended', troubleTags: ['noShow'], body: NO_SHOW_BODY },
  { appName: 'Tinder', outcome: 'couple', troubleTags: ['noShow'] },
];

/** Posts each of `POSTS` as another author, and returns a member who has not posted. */
async function createCommunity(server: ReachableServer) {
  await Promise.all(POSTS.map(async (input) => postExperience(await createMember(server), input)));
  return createMember(server);
}

test('a card shows the outcome and the trouble tags chosen in the form', async ({
  app,
  server,
}) => {
  await app.openAs(await createMember(server), '/app/experiences/new');

  await app.screen.getByRole('radio', { name: 'Pairs' }).click();
  await app.chooseOption('Man');
  await app.chooseOption('50+');
  await app.chooseOption('Satisfaction {level} of 5', { level: 2 });
  await app.fillField('Impressions', EXPERIENCE_INPUT.body);
  await app.chooseOption('Ended');
  await app.getControl('checkbox', 'Already attached').click();
  await app.pressButton('Post');
  await app.getControl('heading', 'Experience').waitFor();
  await app.pressButton('Back');

  await expect(app.entries).toContainText(app.translate('Ended'));
  await expect(app.entries).toContainText(app.translate('Already attached'));
});

test('pressing the selected outcome clears it', async ({ app, server }) => {
  const author = await createMember(server);
  const { id } = await postExperience(author, { outcome: 'couple' });
  await app.openAs(author, `/app/experiences/${id}/edit`);

  await app.chooseOption('Now a couple');
  await app.pressButton('Save');

  await expect(app.getEntry(EXPERIENCE_INPUT.body)).not.toContainText(
    app.translate('Now a couple'),
  );
});

test('the comparison opens from Home with accessible charts', async ({ app, server }) => {
  await app.openAs(await createCommunity(server));

  await app.pressButton('Compare apps');

  await expect(app.screen.getByRole('link', { name: /Pairs.*3\.4/ })).toBeVisible();
  await expect(app.entries).toHaveCount(1);
  expect((await new AxeBuilder({ page: app.page }).analyze()).violations).toEqual([]);
});

test('a trouble rate opens the posts behind it', async ({ app, server }) => {
  await app.openAs(await createCommunity(server), '/app/compare');

  await app.openTab('Trouble');
  await app.screen.getByRole('link', { name: `${app.translate('No-show')} 20%` }).click();

  await expect(app.entries).toHaveText([new RegExp(NO_SHOW_BODY)]);
  await expect(app.getControl('button', 'No-show')).toBeInViewport();
});

test('Back returns from the posts behind a figure to the same chart', async ({ app, server }) => {
  await app.openAs(await createCommunity(server), '/app/compare');
  await app.openTab('Met again');
  const figure = app.screen.getByRole('link', { name: /Pairs.*40%/ });
  await figure.click();
  await app.getControl('heading', 'Experiences').waitFor();

  await app.pressButton('Back');

  await expect(figure).toBeVisible();
});

test('the posts behind a figure keep their filters after a reload', async ({ app, server }) => {
  await app.openAs(await createCommunity(server), '/app/experiences?appName=Pairs');
  await app.pressButton('Satisfaction');
  await app.screen.getByRole('radio', { name: '★1' }).click();
  await app.page.waitForURL(/satisfaction=1/);

  await app.page.reload();

  await expect(app.screen.getByRole('button', { name: '★1' })).toBeVisible();
  await expect(app.entries).toHaveText([new RegExp(NO_SHOW_BODY)]);
});

test('the share who met again opens both of its outcomes', async ({ app, server }) => {
  await app.openAs(await createCommunity(server), '/app/compare');

  await app.openTab('Met again');
  await app.screen.getByRole('link', { name: /Pairs.*40%/ }).click();

  await expect(app.entries).toHaveCount(2);
  await expect(app.getEntry(app.translate('Now a couple'))).toBeVisible();
});

test("a share of zero opens all of the app's posts", async ({ app, server }) => {
  await Promise.all(
    Array.from({ length: 5 }, async () => postExperience(await createMember(server))),
  );
  await app.openAs(await createMember(server), '/app/compare');

  await app.openTab('Trouble');
  await app.screen.getByRole('link', { name: /Pairs.* 0%/ }).click();

  await expect(app.entries).toHaveCount(5);
});

test('narrowing to four authors withholds the figures', async ({ app, server }) => {
  await app.openAs(await createCommunity(server), '/app/compare');

  await app.pressButton("Partner's gender");
  await app.chooseOption('Man');

  await expect(app.getControl('button', 'Clear filters')).toBeVisible();
  await expect(app.entries).toHaveCount(0);
});

test('the new posts pill counts only posts that pass every filter', async ({ app, server }) => {
  const [infp, estj] = await Promise.all([
    createMember(server, { mbti: 'INFP' }),
    createMember(server, { mbti: 'ESTJ' }),
  ]);
  await app.openAs(await createMember(server));
  await app.pressButton("Author's MBTI");
  await app.screen.getByRole('radio', { name: 'INFP' }).click();
  await app.pressButton('Trouble');
  await app.chooseOption('Any trouble');
  await app.getMessage('No experiences match these filters.').waitFor();

  await postExperience(infp);
  await postExperience(estj, { troubleTags: ['noShow'] });
  await postExperience(infp, { troubleTags: ['noShow'], body: NO_SHOW_BODY });
  await app.pressButton('{postCount} new', { postCount: 1 });

  await expect(app.entries).toHaveText([new RegExp(NO_SHOW_BODY)]);
});
