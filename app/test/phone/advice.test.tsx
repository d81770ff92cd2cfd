import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMember,
  postExperience,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from '../../../server/test/support/fixtures';
import type { Platform } from '../../src/platform/platform';
import { fillField, launchApp, openTab, pressControl, server } from './support/launch-app';

describe('questions', () => {
  async function launchWithAnsweredQuestion() {
    const [asker, answerer] = await Promise.all([createMember(server), createMember(server)]);
    await postReply(answerer, (await postQuestion(asker)).id);
    await launchApp(asker);
    await openTab('Questions');
  }

  test('asking a question opens its detail screen', async () => {
    await launchApp(await createMember(server));
    await openTab('Questions');

    await pressControl('button', 'Ask');
    await pressControl('radio', 'Approach');
    await fillField('Title', QUESTION_INPUT.title);
    await pressControl('button', 'Post');

    expect(await screen.findByText('Answers (0)')).toBeOnTheScreen();
  });

  test('marking an answer as helpful shows the badge', async () => {
    await launchWithAnsweredQuestion();

    await pressControl('link', new RegExp(QUESTION_INPUT.title));
    await pressControl('button', 'Mark as helpful');

    expect(await screen.findByText('Helpful answer')).toBeOnTheScreen();
  });

  test('typing a title shows similar questions', async () => {
    await launchWithAnsweredQuestion();

    await pressControl('button', 'Ask');
    await fillField('Title', 'デートに誘うタイミング');

    expect(await screen.findByText('Similar questions with answers')).toBeOnTheScreen();
  });

  test('a search highlights its match', async () => {
    await launchWithAnsweredQuestion();

    await pressControl('button', 'Search');
    await fillField('Search experiences and questions', 'でーと');

    expect(await screen.findByTestId('match')).toHaveTextContent('デート');
  });
});

describe('comparing apps', () => {
  test.each([
    ['Satisfaction', /^Pairs, Mean satisfaction 3\.0, 5 authors/],
    ['Met again', /^Pairs, Met again 100%/],
    ['Trouble', /^Pairs, Any trouble 100%/],
  ])('the %s chart has a text equivalent that opens its posts', async (tab, figureLabel) => {
    for (const satisfaction of [1, 2, 3, 4, 5])
      await postExperience(await createMember(server), {
        satisfaction,
        outcome: 'couple',
        troubleTags: ['unlikePhotos'],
      });
    await launchApp(await createMember(server));

    await pressControl('button', 'Compare apps');
    await pressControl('tab', tab);
    await pressControl('link', figureLabel);

    expect(await screen.findByRole('button', { name: 'Show all experiences' })).toBeOnTheScreen();
    expect(await screen.findAllByText('Now a couple')).toHaveLength(5);
  });
});

describe('date safety', () => {
  async function callEveryHelpLine(openLink: Platform['openLink']) {
    await launchApp(await createMember(server), { openLink });
    await pressControl('button', 'Share an experience');
    await pressControl('checkbox', 'Solicitation or scam');
    await pressControl('button', 'Date safety');
    await pressControl('tab', 'Help lines');
    for (const button of await screen.findAllByRole('button', { name: 'Call' }))
      fireEvent.press(button);
  }

  test('Call opens each help line with # escaped', async () => {
    const openedUrls: string[] = [];

    await callEveryHelpLine(async (url) => void openedUrls.push(url));

    expect(openedUrls).toEqual([
      'tel:110',
      'tel:%239110',
      'tel:188',
      'tel:%238891',
      'tel:%238008',
      'tel:0120-279-889',
    ]);
  });

  test('a refused call says which number to dial', async () => {
    await callEveryHelpLine(async (url) => {
      if (url === 'tel:%239110') throw new Error('Unable to open URL');
    });

    expect(await screen.findByText(/Dial #9110 in your phone app/)).toBeOnTheScreen();
  });
});
