import { reportError } from './crashReports';

// Absent on plain http away from localhost.
const { serviceWorker } = navigator;

/** A page in use may hold unsaved text, so it keeps its release until the next start. */
function reloadForNewReleaseUntilUsed() {
  const reload = () => window.location.reload();
  const holdStill = () => serviceWorker.removeEventListener('controllerchange', reload);
  serviceWorker.addEventListener('controllerchange', reload);
  for (const use of ['pointerdown', 'keydown', 'click', 'input']) {
    window.addEventListener(use, holdStill, { capture: true, once: true });
  }
}

// A browser looks only when a page loads, and an app on a home screen is mostly resumed.
async function lookForNewRelease() {
  if (document.hidden) return;
  const registration = await serviceWorker.ready;
  // Without a connection, the next return looks again.
  await registration.update().catch(() => {});
}

/** Keeps the app's own files in the browser. scripts/lib/serviceWorker.js writes the worker. */
export function prepareOfflineStart() {
  // Metro's development server has no worker to give.
  if (!serviceWorker || __DEV__) return;
  if (serviceWorker.controller) reloadForNewReleaseUntilUsed();
  document.addEventListener('visibilitychange', lookForNewRelease);
  serviceWorker.register('/service-worker.js').catch(reportError);
}
