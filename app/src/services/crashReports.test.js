const SECRET = 'my private memo';

/** The module as a fresh start of the app loads it. */
function startApp({ configured }) {
  jest.resetModules();
  require('expo-constants').default.expoConfig.extra.crashReports = configured;
  const crashlytics = require('@react-native-firebase/crashlytics');
  const crashlyticsHandler = jest.fn();
  crashlytics.getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return {};
  });
  const lastReport = () => crashlytics.recordError.mock.lastCall[1];
  return { ...require('./crashReports'), ...crashlytics, crashlyticsHandler, lastReport };
}

const everythingIn = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

beforeEach(() => {
  let handler;
  globalThis.__DEV__ = false;
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
});

test('a report holds the kind of error and where it was thrown, not its message', () => {
  const { reportError, lastReport } = startApp({ configured: true });

  reportError(new TypeError(`${SECRET}\n    at ${SECRET} (https://example.com:80:80)`));

  expect(lastReport().message).toBe('TypeError');
  expect(lastReport().stack).toContain('crashReports.test.js');
  expect(everythingIn(lastReport())).not.toContain(SECRET);
});

test("Hermes' stack frames are kept", () => {
  const { reportError, lastReport } = startApp({ configured: true });
  const frame = '    at save (address at index.android.bundle:1:48213)';

  reportError(Object.assign(new Error(SECRET), { stack: `Error: ${SECRET}\n${frame}` }));

  expect(lastReport().stack).toBe(`Error: Error\n${frame}`);
});

test('a failed request is reported without its address, token or body', () => {
  const { reportError, lastReport } = startApp({ configured: true });
  const { AxiosError } = require('axios');
  const request = { url: `/${SECRET}`, headers: { Authorization: SECRET }, data: SECRET };

  reportError(new AxiosError(SECRET, 'ERR_BAD_RESPONSE', request, {}, { status: 500 }));

  expect(lastReport().message).toBe('AxiosError ERR_BAD_RESPONSE 500');
  expect(everythingIn(lastReport())).not.toContain(SECRET);
});

test.each([SECRET, { memo: SECRET }, null])('a thrown %p is reported by its type', (thrown) => {
  const { reportError, lastReport } = startApp({ configured: true });

  reportError(thrown);

  expect(lastReport().message).toBe(`Thrown ${typeof thrown}`);
});

test('a crash reaches Crashlytics without its message', () => {
  const { crashlyticsHandler } = startApp({ configured: true });

  ErrorUtils.getGlobalHandler()(new RangeError(SECRET), true);

  const [report, isFatal] = crashlyticsHandler.mock.lastCall;
  expect([report.message, isFatal]).toEqual(['RangeError', true]);
  expect(everythingIn(report)).not.toContain(SECRET);
});

test('an unhandled rejection is reported without its message', () => {
  const { lastReport } = startApp({ configured: true });
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new SyntaxError(SECRET));

  expect(lastReport().message).toBe('SyntaxError');
});

test("without Firebase's files, errors go to the console and Crashlytics is never started", () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { reportError, getCrashlytics, recordError } = startApp({ configured: false });
  const error = new Error(SECRET);

  reportError(error);

  expect(log).toHaveBeenCalledWith(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
