import { watchForeground } from '../common/foreground';

/** A shorter absence may be part of a task, such as reading the sign-in code in a mail app. */
const MIN_ABSENCE_MS = 30 * 60 * 1000;
/** A later reload would interrupt a member who has started to read. */
const CHECK_TIMEOUT_MS = 3000;

function getEntryScriptPaths(page: Document): string {
  return Array.from(page.querySelectorAll('script[defer]'), (script) =>
    script.getAttribute('src'),
  ).join();
}

async function reloadIfOutdated(): Promise<void> {
  const response = await fetch('/app', { signal: AbortSignal.timeout(CHECK_TIMEOUT_MS) });
  if (!response.ok) return;
  const latestPage = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (getEntryScriptPaths(latestPage) !== getEntryScriptPaths(document)) location.reload();
}

function checkRelease(): void {
  // Offline, the running release stays.
  reloadIfOutdated().catch(() => undefined);
}

/** An app on a home screen has no reload button, and may be resumed for weeks. */
export function watchReleases(): void {
  let backgroundedAt = Date.now();
  watchForeground((isForeground) => {
    if (!isForeground) backgroundedAt = Date.now();
    else if (Date.now() - backgroundedAt >= MIN_ABSENCE_MS) checkRelease();
  });
  // The server no longer has the on-demand scripts of an earlier release.
  window.addEventListener(
    'error',
    ({ target }) => {
      if (target instanceof HTMLScriptElement) checkRelease();
    },
    { capture: true },
  );
}
