import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { MemberClient } from '../server/dev/api-client';
import { createMember, postExperience } from '../server/test/support/fixtures';
import { runConcurrently } from '../server/test/support/outcomes';
import { queryDatabase } from '../server/test/support/test-database';
import { fillExperienceForm, openMyList } from './support/flows';
import { dropResponses, holdResponse } from './support/network-faults';
import { expect, test } from './support/test';

const BODY = '水族館でクラゲを眺めて、帰りにパフェを食べました。';
const EDITED_BODY = '水族館のあと、二回目の約束もしました。';
let member: MemberClient;

async function countSavedPosts() {
  return (await member.callApi(api.listMyExperiences)).items.length;
}

test.beforeEach(async ({ server }) => {
  member = await createMember(server);
});

test.describe('the form', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAs(member);
    await app.pressButton('Share an experience');
  });

  test('shows the rules reminder without scrolling', async ({ app }) => {
    await expect(
      app.getMessage(
        'Leave out names, workplaces and contact details. The rules also forbid slander, soliciting and sexual content.',
      ),
    ).toBeInViewport();
  });

  test('acceptance check 2: a 5-character body is refused inline', async ({ app }) => {
    await fillExperienceForm(app, '楽しかった');
    await app.pressButton('Post');

    await expect(app.getMessage('Enter at least {min} characters', { min: 10 })).toBeInViewport();
    expect(await countSavedPosts()).toBe(0);
  });

  test('acceptance check 3: a post opens, tops Home and is under My experiences', async ({
    app,
    server,
  }) => {
    await postExperience(await createMember(server));

    await fillExperienceForm(app, BODY);
    await app.pressButton('Post');

    await expect(app.getControl('heading', 'Experience')).toBeVisible();
    await expect(app.getEntry(BODY)).toBeVisible();
    await app.pressButton('Back');
    await expect(app.entries).toHaveCount(2);
    await expect(app.entries.first()).toContainText(BODY);
    await openMyList(app, 'My experiences');
    await expect(app.entries).toHaveText([new RegExp(BODY)]);
  });

  test('acceptance check 4: a phone number is blocked and named', async ({ app }) => {
    await fillExperienceForm(app, '連絡先は090-1234-5678です。');
    await app.pressButton('Post');

    const ruleMessage =
      "The community rules don't allow personal information such as phone numbers, e-mail addresses, links or IDs. Remove: {matchedWords}";
    await expect(app.getMessage(ruleMessage, { matchedWords: '090-1234-5678' })).toBeInViewport();
    expect(await countSavedPosts()).toBe(0);
  });

  test('restores every field after a restart', async ({ app }) => {
    await fillExperienceForm(app, BODY);
    await app.getControl('radio', 'Other').first().click();
    await app.fillField('App name', 'まちコン');
    const expectedForm = await app.screen.ariaSnapshot();

    await app.openPath();
    await app.pressButton('Share an experience');

    await expect(app.getControl('textbox', 'Impressions')).toHaveValue(BODY);
    await expect.poll(() => app.screen.ariaSnapshot()).toBe(expectedForm);
  });

  test('keeps its values after a failed save, and posts on a retry', async ({ app, server }) => {
    await fillExperienceForm(app, BODY);
    await app.page.route(`${server.url}/experiences`, (route) => route.fulfill({ status: 502 }));
    await app.pressButton('Post');
    await expect(app.getMessage("Couldn't save — retry")).toBeVisible();

    await app.page.unrouteAll();
    await app.pressButton('Post');

    await expect(app.getEntry(BODY)).toBeVisible();
  });

  test.describe('that is changed and sent again after a lost response', () => {
    test.beforeEach(async ({ app, server }) => {
      await fillExperienceForm(app, BODY);
      await dropResponses(app.page, `${server.url}/experiences`, 3);
      await app.pressButton('Post');
      await app.getMessage("Couldn't save — retry").waitFor();
      await app.fillField('Impressions', EDITED_BODY);
      await app.pressButton('Post');
    });

    test('says that the earlier text went through, and keeps the changed text', async ({ app }) => {
      await app.pressButton('Cancel');

      await expect(
        app.getMessage(
          'Your earlier text was already posted. Your changes are still here, and sending them makes a new post.',
        ),
      ).toBeVisible();
      await expect(app.getControl('textbox', 'Impressions')).toHaveValue(EDITED_BODY);
      expect(await countSavedPosts()).toBe(1);
    });

    test('can replace the earlier text instead of posting twice', async ({ app }) => {
      await app.pressButton('Replace it');

      await expect(app.getEntry(EDITED_BODY)).toBeVisible();
      expect(await countSavedPosts()).toBe(1);
    });
  });

  test('posts once when it is reopened during a slow save and sent again', async ({
    app,
    server,
  }) => {
    await fillExperienceForm(app, BODY);
    const save = await holdResponse(app.page, `${server.url}/experiences`);
    await app.pressButton('Post');
    await save.waitUntilHeld();
    await app.pressButton('Back');
    await app.pressButton('Share an experience');
    await save.releaseResponse();

    await app.pressButton('Post');

    await expect(app.getControl('heading', 'Experience')).toBeVisible();
    expect(await countSavedPosts()).toBe(1);
  });

  test('shows "Slow down" at the hourly limit, and keeps the text', async ({ app }) => {
    await fillExperienceForm(app, BODY);
    await runConcurrently(10, () => postExperience(member));

    await app.pressButton('Post');

    await expect(
      app.getMessage('Slow down. Try again in {minutes} min.', { minutes: 60 }),
    ).toBeVisible();
    await expect(app.getControl('textbox', 'Impressions')).toHaveValue(BODY);
  });
});

test("a new post clears Home's filters that would hide it", async ({ app }) => {
  await app.openAs(member);
  await app.pressButton('App');
  await app.screen.getByRole('radio', { name: 'Pairs' }).click();
  await app.pressButton('Share an experience');

  await fillExperienceForm(app, BODY);
  await app.pressButton('Post');
  await app.getControl('heading', 'Experience').waitFor();
  await app.pressButton('Back');

  await expect(app.getControl('button', 'App')).toBeVisible();
  await expect(app.getEntry(BODY)).toBeVisible();
});

test.describe("the member's own post", () => {
  test.beforeEach(async ({ app }) => {
    const { id } = await postExperience(member, { body: BODY });
    await app.openAs(member, `/app/experiences/${id}`);
  });

  test('shows an edit and its mark on the detail screen and on Home', async ({ app }) => {
    await app.openEntryMenu(BODY);
    await app.pressButton('Edit');
    await app.fillField('Impressions', EDITED_BODY);
    await app.pressButton('Save');

    await expect(app.getEntry(EDITED_BODY)).toContainText(app.translate('edited'));
    await app.pressButton('Back');
    await expect(app.getControl('button', 'Share an experience')).toBeVisible();
    await expect(app.getEntry(EDITED_BODY)).toContainText(app.translate('edited'));
  });

  test('offers no edit after 24 hours', async ({ app, server }) => {
    await queryDatabase(
      server.databaseUrl,
      "UPDATE content SET created_at = now() - interval '24 hours'",
    );
    await app.page.reload();

    await app.openEntryMenu(BODY);

    await expect(app.getMessage('Posts can be edited for 24 hours only.')).toBeVisible();
    await expect(app.getControl('button', 'Edit')).toBeHidden();
  });

  test('is deleted after a confirmation', async ({ app }) => {
    await app.openEntryMenu(BODY);
    await app.pressButton('Delete');
    await app.getMessage('Delete this?').waitFor();
    await app.pressButton('Delete');

    await expect(app.getMessage('No experiences yet — share the first.')).toBeVisible();
    expect(await countSavedPosts()).toBe(0);
  });
});
