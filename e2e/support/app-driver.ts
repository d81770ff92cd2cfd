import { expect, type Locator, type Page } from '@playwright/test';
import type { MemberClient } from '../../server/dev/api-client';
import type { Translate } from './translate';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the app in one browser. Labels are the English messages, whichever language is shown. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly serverUrl: string,
    readonly translate: Translate,
  ) {}

  async openPath(path = '/') {
    await this.page.goto(this.serverUrl + path);
  }

  /** Opens the app with the session that signing in as `member` would have stored. */
  async openAs(member: MemberClient, path = '/') {
    await this.openPath('/health');
    await this.page.evaluate(
      (items) => {
        for (const [key, value] of Object.entries(items))
          localStorage.setItem(key, JSON.stringify({ formatVersion: 1, value }));
      },
      { token: member.token, user: member.user },
    );
    await this.openPath(path);
  }

  /** The open sheet, or else the screen on top. Screens beneath it stay in the DOM. */
  get screen(): Locator {
    return this.page.getByRole('dialog').or(this.page.getByRole('main')).last();
  }

  get entries(): Locator {
    return this.screen.getByRole('article');
  }

  get toast(): Locator {
    return this.page.getByRole('status');
  }

  getControl(role: Role, label: string, values?: Record<string, unknown>) {
    return this.screen.getByRole(role, { name: this.translate(label, values), exact: true });
  }

  getMessage(message: string, values?: Record<string, unknown>) {
    return this.screen.getByText(this.translate(message, values), { exact: true });
  }

  getEntry(text: string) {
    return this.entries.filter({ hasText: text });
  }

  async pressButton(label: string, values?: Record<string, unknown>) {
    await this.getControl('button', label, values).click();
  }

  async chooseOption(label: string, values?: Record<string, unknown>) {
    await this.getControl('radio', label, values).click();
  }

  async fillField(label: string, text: string) {
    await this.getControl('textbox', label).fill(text);
  }

  async openTab(label: string) {
    await this.page
      .getByRole('tab', { name: this.translate(label), exact: true })
      .last()
      .click();
  }

  async openEntryMenu(text: string) {
    await this.getEntry(text)
      .getByRole('button', { name: this.translate('Menu') })
      .click();
  }

  /** Waits until the app has written `text` to the device's storage. */
  async waitForStoredText(text: string) {
    await expect.poll(() => this.page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }
}
