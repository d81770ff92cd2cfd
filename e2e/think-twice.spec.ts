import type { MemberClient } from '../server/dev/api-client';
import {
  createMember,
  createModerator,
  postExperience,
  QUESTION_INPUT,
} from '../server/test/support/fixtures';
import { ABUSIVE_TEXT, getQueue } from '../server/test/support/moderation';
import { postSpot, SPOT_INPUT } from '../server/test/support/spots';
import type { AppDriver } from './support/app-driver';
import { fillExperienceForm } from './support/flows';
import { getSpotButton } from './support/map';
import { expect, test } from './support/test';

const KIND_TEXT = 'それは残念でしたね。次はきっとうまくいきます。';

interface Form {
  name: string;
  fieldLabel: string;
  submitLabel: string;
  /** Opens the form and fills its other required fields. */
  openForm(app: AppDriver, member: MemberClient): Promise<void>;
}

const FORMS: Form[] = [
  {
    name: 'a reply',
    fieldLabel: 'Write a reply',
    submitLabel: 'Send',
    async openForm(app, member) {
      await app.openAs(member, `/app/experiences/${(await postExperience(member)).id}`);
    },
  },
  {
    name: 'an experience',
    fieldLabel: 'Impressions',
    submitLabel: 'Post',
    async openForm(app, member) {
      await app.openAs(member, '/app/experiences/new');
      await fillExperienceForm(app, '');
    },
  },
  {
    name: 'an edit',
    fieldLabel: 'Impressions',
    submitLabel: 'Save',
    async openForm(app, member) {
      await app.openAs(member, `/app/experiences/${(await postExperience(member)).id}/edit`);
    },
  },
  {
    name: 'a question',
    fieldLabel: 'Details (optional)',
    submitLabel: 'Post',
    async openForm(app, member) {
      await app.openAs(member, '/app/questions/new');
      await app.chooseOption('Approach');
      await app.fillField('Title', QUESTION_INPUT.title);
    },
  },
  {
    name: 'a new spot',
    fieldLabel: 'Comment (optional)',
    submitLabel: 'Add to the map',
    async openForm(app, member) {
      await app.openAs(member, '/app/spots/new');
      await app.pressButton('Use this location');
      await app.fillField('Spot name', SPOT_INPUT.name);
      await app.chooseOption('Café');
    },
  },
  {
    name: "a comment in a spot's sheet",
    fieldLabel: 'Write a comment',
    submitLabel: 'Send',
    async openForm(app, member) {
      await postSpot(member);
      await app.openAs(member, '/app/map');
      await getSpotButton(app, SPOT_INPUT.name).tap();
    },
  },
];

async function exportAsText(member: MemberClient) {
  return (await member.fetchPath('/me/export')).text();
}

for (const { name, fieldLabel, submitLabel, openForm } of FORMS) {
  test.describe(`the think-twice prompt on ${name}`, () => {
    let member: MemberClient;

    test.beforeEach(async ({ app, server }) => {
      member = await createMember(server);
      await openForm(app, member);
      await app.fillField(fieldLabel, ABUSIVE_TEXT);
      await app.pressButton(submitLabel);
    });

    test('lets the text be sent anyway, for review', async ({ app, server }) => {
      const moderator = await createModerator(server);

      await app.pressButton('Send anyway');

      await expect
        .poll(() => getQueue(moderator))
        .toMatchObject([{ content: { status: 'visible' }, flaggedReasons: ['slander'] }]);
    });

    test('sends only the rewritten text', async ({ app }) => {
      await app.pressButton('Rewrite');
      await expect(app.getControl('textbox', fieldLabel)).toBeFocused();
      await app.fillField(fieldLabel, KIND_TEXT);
      const saved = app.page.waitForResponse((response) => response.request().method() !== 'GET');
      await app.pressButton(submitLabel);
      await saved;

      const storedData = await exportAsText(member);
      expect(storedData).toContain(KIND_TEXT);
      expect(storedData).not.toContain(ABUSIVE_TEXT);
    });
  });
}
