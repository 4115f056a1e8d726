import { setImmediate as settle } from 'node:timers/promises';

import fc from 'fast-check';

import { FOCUSES } from '../../../../contract/values';
import { createNetwork } from '../../../../dev/testing/sync/network';
import { SyncPhone } from '../../../../dev/testing/sync/phone';
import { ApiFailure } from '../../../services/sync/failure';
import { selectHasUnsent } from '../selectors';

let mockNetwork;
jest.mock('../../../services/sync/api', () => ({
  createApi: (...details) => mockNetwork.createApi(...details),
}));

const EMAIL = 'her@example.com';
const START = Date.parse('2027-01-07T09:00:00Z');
const YEAR = 365 * 24 * 3600_000;

const pick = (list, n) => [...list].slice(n % [...list].length).slice(0, 1);
const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const rankOf = ({ editCount, updatedAt }) =>
  `${String(editCount).padStart(4)} ${updatedAt}`;

/** What can happen next, each with its weight. */
const EVENTS = {
  logSession: [3, ({ phone, tick }) => phone.logSession({ id: idOf(tick) })],
  buildRoutine: [2, ({ phone, tick }) => phone.saveRoutine('New', idOf(tick))],
  chooseFocus: [1, ({ phone, n }) => phone.chooseFocus(FOCUSES[n % 4])],
  writeNote: [
    3,
    ({ phone, n, tick }) =>
      pick(phone.sessions, n).forEach(({ id }) => phone.writeNote(id, `Note ${tick}`)),
  ],
  renameRoutine: [
    3,
    ({ phone, n, tick }) =>
      pick(phone.routines, n).forEach(({ id }) => phone.saveRoutine(`Name ${tick}`, id)),
  ],
  deleteRecord: [
    2,
    ({ phone, n, deleted }) =>
      pick([...phone.sessions, ...phone.routines], n).forEach(({ id, items }) => {
        deleted.add(id);
        return items ? phone.deleteRoutine(id) : phone.deleteSession(id);
      }),
  ],
  startRound: [6, ({ phone, startRound }) => startRound(phone)],
  deliver: [14, ({ n }) => pick(mockNetwork.inFlight, n)[0]?.deliver()],
  goodSpell: [5, ({ phone, startRound }) => startRound(phone).then(deliverAll)],
  lose: [2, ({ n }) => pick(mockNetwork.inFlight, n)[0]?.lose()],
  repeat: [2, ({ n, tolerate }) => pick(mockNetwork.echoes, n)[0]?.().catch(tolerate)],
  restart: [2, ({ phone }) => phone.restart()],
  revokeTokens: [1, () => mockNetwork.revokeTokens()],
  backUp: [1, () => mockNetwork.backUp()],
  restore: [1, () => mockNetwork.restore()],
};

const anyStep = fc.tuple(
  fc.constantFrom(
    ...Object.entries(EVENTS).flatMap(([name, [weight]]) => Array(weight).fill(name))
  ),
  fc.nat(2),
  fc.nat(59)
);

/** Clocks that are years out, that stand still, or that run backwards. */
const anyClock = fc.record({
  offset: fc.constantFrom(0, 0, -30 * YEAR, 3600_000, 5 * YEAR),
  msATick: fc.constantFrom(1000, 1000, 0, -1000),
});

async function deliverAll() {
  do {
    [...mockNetwork.inFlight].forEach((message) => message.deliver());
    await settle();
  } while (mockNetwork.inFlight.size > 0);
}

async function play(clocks, steps) {
  mockNetwork = createNetwork();
  let tick = 0;
  const phones = clocks.map(
    ({ offset, msATick }) =>
      new SyncPhone(mockNetwork, { now: () => START + offset + tick * msATick })
  );
  const faults = [];
  const tolerate = (error) => error instanceof ApiFailure || faults.push(error);
  const busy = new Set();
  const deleted = new Set();
  /** By id, the highest rank that any phone has held. */
  const best = new Map();

  async function startRound(phone) {
    const { store } = phone;
    if (phone.state.account.id === null) {
      await phone.signIn(EMAIL);
    }
    if (!busy.has(store)) {
      busy.add(store);
      phone
        .sync()
        .catch(tolerate)
        .then(() => busy.delete(store));
    }
  }

  // A profile counts once it is the account's: before that, it may rightly be replaced.
  function noteRanks({ sessions, routines, state: { profile } }) {
    const owned = profile.userId ? [{ ...profile, id: 'profile' }] : [];
    for (const record of [...owned, ...routines, ...sessions]) {
      best.set(record.id, [best.get(record.id) ?? '', rankOf(record)].sort()[1]);
    }
  }

  phones.forEach((phone, n) => phone.chooseFocus(FOCUSES[n]));
  // The first pass may meet a 401, the second sends all, and the third fetches all.
  const calm = [0, 1, 2, 0, 1, 2, 0, 1, 2].map((which) => ['goodSpell', which]);
  for (const [name, which, n] of [...steps, ['goodSpell', 0], ...calm]) {
    tick += 1;
    const phone = phones[which];
    await EVENTS[name][1]({ phone, n, tick, deleted, startRound, tolerate });
    await settle();
    noteRanks(phone);
  }

  const newcomer = new SyncPhone(mockNetwork);
  await startRound(newcomer).then(deliverAll);
  return { phones, newcomer, faults, best, deleted };
}

test('in 1,000 runs, three phones converge with nothing lost, doubled or brought back', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(anyClock, anyClock, anyClock),
      fc.array(fc.noBias(anyStep), { minLength: 30, maxLength: 70 }),
      async (clocks, steps) => {
        const { phones, newcomer, faults, best, deleted } = await play(clocks, steps);

        const { content } = newcomer;
        const held = content.map((each) => [
          each.focus ? 'profile' : each.id,
          rankOf(each),
        ]);
        expect(faults).toEqual([]);
        expect(held.sort()).toEqual([...best].filter(([id]) => !deleted.has(id)).sort());
        for (const phone of phones) {
          expect(phone.content).toEqual(content);
          expect(selectHasUnsent(phone.state)).toBe(false);
        }
      }
    ),
    { seed: 8, numRuns: 1000 }
  );
}, 600_000);
