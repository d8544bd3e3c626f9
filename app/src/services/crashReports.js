import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { CRASH_REPORTS_ENABLED } from '../config/environment';

const IDENTIFIER = /^[A-Za-z_]{1,40}$/;
const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

/** Messages and properties can hold typed text, URLs and tokens: keep only the kind and place. */
function withoutUserContent(error) {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);

  const status = error.response?.status ?? error.status;
  const kind = [error.name, error.code].filter((word) => IDENTIFIER.test(word ?? ''));
  const report = new Error([...kind, ...(Number.isInteger(status) ? [status] : [])].join(' '));
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  report.stack = [`Error: ${report.message}`, ...frames].join('\n');
  return report;
}

function startCrashlytics() {
  // This installs Crashlytics' own handler, which sends messages as they are, so ours goes in front.
  const instance = getCrashlytics();
  if (!__DEV__) {
    const sendCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => sendCrash(withoutUserContent(error), isFatal));
    // Crashlytics watches a Promise polyfill, which Hermes does not use.
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (id, error) => reportError(error),
    });
  }
  return instance;
}

const crashlytics = CRASH_REPORTS_ENABLED ? startCrashlytics() : undefined;

export function reportError(error) {
  if (crashlytics) recordError(crashlytics, withoutUserContent(error));
  else console.error(error);
}
