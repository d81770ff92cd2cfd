// Caches the files of the browser build and nothing else. API requests match no route here.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: { skipWaiting(): Promise<void> };
/** The files that the app needs offline. `scripts/build-web.ts` defines it. */
declare const PRECACHE_ENTRIES: PrecacheEntry[];

/** Matches the path and query of `/`, `/app` and `/app/*`. Other pages belong to the server. */
const APP_PAGE = /^\/(app(\/.*)?)?(\?.*)?$/;
const NETWORK_TIMEOUT_SECONDS = 3;

// Pages come from the network first, so that one reload picks up a new release.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: NETWORK_TIMEOUT_SECONDS,
  plugins: [new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(pageStrategy, { allowlist: [APP_PAGE] }));
precacheAndRoute(PRECACHE_ENTRIES);

void self.skipWaiting();
clientsClaim();
