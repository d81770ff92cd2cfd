import { expect } from '@playwright/test';
import type { ReachableServer } from '../../server/dev/api-client';
import { findLatestCode } from '../../server/dev/mailers';
import type { AppDriver } from './app-driver';

/** Asks for a code on the welcome screen, and returns it once the code screen is open. */
export async function requestCode(app: AppDriver, server: ReachableServer, email: string) {
  await app.fillField('E-mail address', email);
  await app.pressButton('Send me a code');
  await app.getControl('textbox', 'Code').waitFor();
  return findLatestCode(server.mails, email);
}

export async function signInWithCode(app: AppDriver, server: ReachableServer, email: string) {
  await app.fillField('Code', await requestCode(app, server, email));
}

/** Signs out, starting from any tab. */
export async function signOut(app: AppDriver) {
  await app.openTab('My page');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await app.getMessage('Sign out?').waitFor();
  await app.pressButton('Sign out');
  await app.getControl('textbox', 'E-mail address').waitFor();
}

export async function openMyList(app: AppDriver, label: string) {
  await app.openTab('My page');
  await app.openTab(label);
}

export async function fillExperienceForm(app: AppDriver, body: string) {
  await app.screen.getByRole('radio', { name: 'Tinder' }).click();
  await app.chooseOption('Woman');
  await app.screen.getByRole('radio', { name: /^25/ }).click();
  await app.chooseOption('Satisfaction {level} of 5', { level: 4 });
  await app.fillField('Impressions', body);
}

export async function sendReply(app: AppDriver, body: string) {
  await app.fillField('Write a reply', body);
  await app.pressButton('Send');
}

export function getLikeSwitch(app: AppDriver, likeCount: number) {
  return app.screen.getByRole('switch', {
    name: `${app.translate('Like')} ${likeCount}`,
    exact: true,
  });
}

/** Returns everything that the app keeps on the device, as one string. */
export function readDeviceStorage(app: AppDriver) {
  return app.page.evaluate(() => JSON.stringify(localStorage));
}

/** Scrolls a list down until the entry with `text` has been loaded and is in view. */
export async function scrollToEntry(app: AppDriver, text: string) {
  await expect(async () => {
    await app.entries.last().evaluate((entry) => entry.scrollIntoView());
    expect(await app.getEntry(text).count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });
  await app.getEntry(text).scrollIntoViewIfNeeded();
}
