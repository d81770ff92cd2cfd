import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import type { BrowserContext } from '@playwright/test';
import { createOfflineMapStyle } from '../../server/dev/offline-map-style';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

/** Answers the default map style with the offline one, and aborts every other outside request. */
export async function isolateNetwork(context: BrowserContext) {
  await context.route(
    (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
    (route) =>
      route.request().url() === DEFAULT_MAP_STYLE_URL
        ? route.fulfill({ json: createOfflineMapStyle() })
        : route.abort(),
  );
}
