/** Runs one launch in Node, in a context with only the globals that Hermes has. */
import { constants, createContext, runInContext } from 'node:vm';

import type { AskServer } from './server';
import { fakeNativeSide, read } from './tools';
import { encodeLaunch, type Launch, type Outcome } from '../../dev/fakeNative/launch';

const LIKE_HERMES = `
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;
  Intl = (({ Collator, DateTimeFormat, NumberFormat }) => ({ Collator, DateTimeFormat, NumberFormat }))(Intl);
  delete globalThis.console;
`;

export const launchInNode = (
  bundle: string,
  launch: Omit<Launch, 'engine'>,
  askServer: AskServer
): Promise<Outcome> =>
  new Promise((resolve) => {
    // With a contextified object, each read of a global would be many times slower.
    const context = createContext(constants.DONT_CONTEXTIFY);
    Object.assign(context, {
      askServer,
      setImmediate,
      TextEncoder,
      atob,
      btoa,
      print: (line: string) => resolve(JSON.parse(line)),
      HermesInternal: {
        getEpilogues: () => [encodeLaunch({ ...launch, engine: 'Node' })],
        hasPromise: () => true,
        // Node itself stops at an unhandled rejection.
        enablePromiseRejectionTracker() {},
      },
    });
    runInContext(LIKE_HERMES, context);
    runInContext(fakeNativeSide(), context, 'dev/fakeNative');
    runInContext(read(bundle), context, bundle);
  });
