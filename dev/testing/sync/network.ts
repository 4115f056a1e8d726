/**
 * The server's real rules behind a network that a test steers. Each push and pull waits in
 * `inFlight`, as a request and then as a reply, until the test delivers or loses it.
 */
import { createAuth } from '../../../server/auth';
import { Refusal } from '../../../server/refusal';
import { pull, push } from '../../../server/sync';
import { ApiFailure } from '../../../src/services/sync/failure';
import { createMemoryStore } from '../../api/memoryStore';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

const copyOf = (accounts) =>
  [...accounts.values()].map(({ tokens, revisions, rows, ...account }) => ({
    ...account,
    tokens: new Map(tokens),
    revisions: new Set(revisions),
    rows: new Map(rows),
  }));

export function createNetwork() {
  const accounts = new Map();
  const ignore = async () => {};
  const unlimited = { consume: ignore, reward: ignore, delete: ignore };
  const store = { ...createMemoryStore(accounts), createLimiter: () => unlimited };
  let code;
  const mailer = { sendCode: async (_email, sent) => (code = sent) };
  const auth = createAuth({ store, mailer, secret: 'for tests alone' });
  const inFlight = new Set();
  /** Every push so far, ready to arrive once more. */
  const echoes = [];
  let backup = [];

  const travel = () =>
    new Promise((resolve, reject) => {
      const message = {
        deliver: () => inFlight.delete(message) && resolve(),
        lose: () => inFlight.delete(message) && reject(new ApiFailure('unreachable')),
      };
      inFlight.add(message);
    });

  async function answer(token, work) {
    try {
      return overTheWire(await work(await auth.accountOf(token)));
    } catch (error) {
      throw error instanceof Refusal ? new ApiFailure(error.code) : error;
    }
  }

  async function send(token, signal, work) {
    if (signal.aborted) {
      throw new ApiFailure('unreachable');
    }
    await travel();
    return answer(token, work).finally(travel);
  }

  return {
    url: 'in memory',
    inbox: { codeFor: () => code },
    inFlight,
    echoes,
    createApi: (_url, token, signal) => ({
      requestCode: (email) => auth.requestCode(email, 'client'),
      verify: (email, typed) => auth.verify(email, typed, 'client'),
      signOut: () => auth.signOut(token),
      // Small pages, so that most pulls take several.
      pull: ({ revision, after }) =>
        send(token, signal, (account) =>
          pull(store.records, account, revision, { after, maxBytes: 1500 })
        ),
      push(kind, changes) {
        const work = (account) =>
          push(store.records, account, kind, overTheWire(changes));
        echoes.push(() => answer(token, work));
        return send(token, signal, work);
      },
    }),
    revokeTokens: () => accounts.forEach(({ tokens }) => tokens.clear()),
    backUp: () => (backup = copyOf(accounts)),
    restore: () => copyOf(backup).forEach((account) => accounts.set(account.id, account)),
  };
}
