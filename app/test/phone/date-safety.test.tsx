import { fireEvent, screen } from '@testing-library/react-native';
import { createMember } from '../../../server/test/support/fixtures';
import type { Platform } from '../../src/platform/platform';
import { launchApp, pressControl, server } from './support/launch-app';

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
