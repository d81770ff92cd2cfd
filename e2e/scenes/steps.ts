import { createEmail } from '../../server/test/support/fixtures';
import type { AppDriver } from '../support/app-driver';
import { signInWithCode } from '../support/flows';
import type { SceneData } from './scene-data';

export type Step = (app: AppDriver, data: SceneData) => Promise<unknown>;

type Role = Parameters<AppDriver['getControl']>[0];

/** Presses the first control whose whole label is the message `label`. */
export function pressControl(label: string, role: Role = 'button'): Step {
  return (app) => app.getControl(role, label).first().click();
}

/** Presses the first control with `role`, among those whose name contains `text` if it is given. */
export function pressFirst(role: Role, text?: string | RegExp): Step {
  return (app) => app.screen.getByRole(role, { name: text }).first().click();
}

export function selectTab(label: string): Step {
  return pressControl(label, 'tab');
}

export function fillField(label: string, text: string): Step {
  return (app) => app.fillField(label, text);
}

export function waitForText(text: string): Step {
  return (app) => app.screen.getByText(text).first().waitFor();
}

export function waitForMessage(message: string): Step {
  return (app) => app.getMessage(message).first().waitFor();
}

export const signInAsNewUser: Step = (app, { server }) =>
  signInWithCode(app, server, createEmail());

export const goOffline: Step = async (app) => {
  await app.setOffline(true);
  // The banner is on the screen, also while a sheet is open.
  await app.page.getByText(app.translate('Offline'), { exact: true }).last().waitFor();
};

/** Waits for a skeleton beneath a title. A screen whose code is still loading has no title. */
export const waitForSkeleton: Step = async (app) => {
  await app.screen.getByRole('heading', { name: /./ }).first().waitFor();
  await app.screen.getByRole('progressbar').first().waitFor();
};

/** Headless Chromium runs WebGL in software, which starts slowly. */
export function waitForPin(name: string | RegExp): Step {
  return (app) => app.screen.getByRole('button', { name }).waitFor({ timeout: 60_000 });
}
