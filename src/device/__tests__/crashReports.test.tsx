/**
 * The real Sentry SDK runs here, in the CommonJS build that plain Node resolves. What it
 * would send is read from a mock of fetch.
 * @jest-environment node
 */
import { freshNativeModules } from '../../../dev/testing/nativeModules';

jest.useFakeTimers();

const HERS = [
  'My left hip ached after the school run',
  'Sunday wind-down',
  'her.name@example.com',
  'kXb2v9QfT0aZp7Lm',
  'file:///data/user/0/app.lissom/files/posture/kept/front.jpg',
];

function launch(sentryDsn) {
  freshNativeModules('android');
  jest.doMock('../settings', () => ({ settings: { sentryDsn } }));
  const systemHandler = jest.fn();
  ErrorUtils.setGlobalHandler(systemHandler);
  global.fetch = jest.fn(async () => ({ status: 200, headers: new Map() }));
  global.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: jest.fn(),
  };
  const { crashReports, watchForCrashes } = require('../crashReports');
  watchForCrashes();
  return { crashReports, systemHandler };
}

async function sent() {
  await jest.advanceTimersByTimeAsync(3000);
  return fetch.mock.calls.map(([, { body }]) => body);
}

const eventOf = (envelope) => JSON.parse(envelope.split('\n')[2]);

function errorSaying(message) {
  const error = new TypeError(message, { cause: new Error(message) });
  error.stack = `TypeError: ${message}\n    at save (address at index.android.bundle:1:4200)`;
  return error;
}

afterEach(() => {
  delete global.__SENTRY__;
});

test('without a DSN nothing is loaded, watched or sent', async () => {
  const { crashReports, systemHandler } = launch(null);
  crashReports.report(new Error('Lost'));
  expect(await sent()).toEqual([]);
  expect(ErrorUtils.getGlobalHandler()).toBe(systemHandler);
  expect(global.__SENTRY__).toBeUndefined();
});

describe('with a DSN', () => {
  const DSN = 'https://key@sentry.invalid/1';

  test('the first uncaught error loads Sentry, is sent, and still reaches the system', async () => {
    const { crashReports, systemHandler } = launch(DSN);
    ['Today', 'Player'].forEach(crashReports.screenShown);
    expect(global.__SENTRY__).toBeUndefined();

    const error = errorSaying('Broken');
    ErrorUtils.reportFatalError(error);
    expect((await sent()).map(eventOf)).toMatchObject([
      {
        level: 'fatal',
        breadcrumbs: [{ message: 'Today' }, { message: 'Player' }],
        exception: {
          values: [
            {
              type: 'TypeError',
              stacktrace: {
                frames: [{ filename: 'app:///index.android.bundle', colno: 4201 }],
              },
            },
          ],
        },
      },
    ]);
    expect(systemHandler.mock.calls).toEqual([[error, true]]);
  });

  test('an unhandled rejection is sent', async () => {
    launch(DSN);
    const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
    onUnhandled(1, errorSaying('Broken'));
    expect(await sent()).toHaveLength(1);
  });

  test('her note, routine name, address, token and photo never leave the phone', async () => {
    const { crashReports } = launch(DSN);
    for (const text of HERS) {
      const thrown = [
        text,
        { [text]: text },
        errorSaying(`Could not save ${text}\n    at ${text} (${text}:1:2)`),
        Object.assign(new Error(text), { name: text, config: { data: text } }),
      ];
      thrown.forEach(crashReports.report);
    }
    const envelopes = await sent();
    expect(envelopes).toHaveLength(HERS.length * 4);
    for (const text of [...HERS, 'front.jpg', 'example.com']) {
      expect(envelopes.join()).not.toContain(text);
    }
  });

  test('when Sentry is unreachable the report is dropped', async () => {
    const { crashReports, systemHandler } = launch(DSN);
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    crashReports.report(errorSaying('Broken'));
    await jest.advanceTimersByTimeAsync(600_000);
    expect(fetch).toHaveBeenCalledTimes(1);
    expect(systemHandler).not.toHaveBeenCalled();
  });
});
