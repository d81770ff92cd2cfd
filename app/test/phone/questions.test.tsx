import { screen } from '@testing-library/react-native';
import {
  createMember,
  postQuestion,
  postReply,
  QUESTION_INPUT,
} from '../../../server/test/support/fixtures';
import { fillField, launchApp, openTab, pressControl, server } from './support/launch-app';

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
