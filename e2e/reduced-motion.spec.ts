import { createMember } from '../server/test/support/fixtures';
import { expect, test } from './support/test';

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a sheet ${isAnimated ? 'fades in' : 'appears at once'} with prefers-reduced-motion: ${reducedMotion}`, async ({
    app,
    server,
  }) => {
    await app.page.emulateMedia({ reducedMotion });
    await app.openAs(await createMember(server));
    const animationNames = await app.page.evaluateHandle(() => {
      const names: string[] = [];
      document.addEventListener('animationstart', (event) => names.push(event.animationName));
      return names;
    });

    await app.pressButton('App');
    await app.chooseOption('All');

    expect((await animationNames.jsonValue()).length > 0).toBe(isAnimated);
  });
}
