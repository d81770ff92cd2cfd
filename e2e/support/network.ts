import { DEFAULT_MAP_STYLE_URL, getThemedStyleUrl } from '@atobanashi/contract/core/map-style';
import type { BrowserContext } from '@playwright/test';
import { createOfflineMapStyle } from '../../server/dev/offline-map-style';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** Answers the default map styles with the offline ones, and aborts every other outside request. */
export async function isolateNetwork(context: BrowserContext) {
  await context.route(
    (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
    (route) => route.abort(),
  );
  // Later routes take precedence.
  for (const theme of ['light', 'dark'] as const)
    await context.route(getThemedStyleUrl(DEFAULT_MAP_STYLE_URL, theme), (route) =>
      route.fulfill({ json: createOfflineMapStyle(theme) }),
    );
}
