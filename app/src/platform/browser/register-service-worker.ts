/** Makes the app open offline. Browsers offer service workers only on HTTPS and localhost. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  // Waiting for `load` keeps the precache downloads from competing with the first screen.
  window.addEventListener('load', () => {
    navigator.serviceWorker.register('/service-worker.js').catch((error: unknown) => {
      console.warn('Service worker registration failed; the app will not open offline.', error);
    });
  });
}
