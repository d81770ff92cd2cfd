import type { Page } from '@playwright/test';

/** Drags one finger down the middle of the screen. */
export async function pullDown(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 200, y: 350 }],
  });
  for (let y = 375; y <= 600; y += 25)
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: 200, y }],
    });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Composes `kana` in the focused field as an input method does, and confirms `convertedText` with Enter. */
export async function composeText(page: Page, kana: string, convertedText: string) {
  const session = await page.context().newCDPSession(page);
  for (let length = 1; length <= kana.length; length += 1) {
    await session.send('Input.imeSetComposition', {
      text: kana.slice(0, length),
      selectionStart: length,
      selectionEnd: length,
    });
  }
  // 229 is the key code of every key that an input method handles.
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: convertedText });
  await session.send('Input.dispatchKeyEvent', {
    type: 'keyUp',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  });
}
