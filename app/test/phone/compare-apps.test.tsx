import { screen } from '@testing-library/react-native';
import { createMember, postExperience } from '../../../server/test/support/fixtures';
import { launchApp, pressControl, server } from './support/launch-app';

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
