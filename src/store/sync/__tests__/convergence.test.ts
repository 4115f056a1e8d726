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

const PEOPLE = ['a@example.com', 'b@example.com'];
const START = Date.parse('2027-01-07T09:00:00Z');
const YEAR = 365 * 24 * 3600_000;

const pick = (list, n) => [...list].slice(n % [...list].length).slice(0, 1);
const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
/** Each save of a routine has a title of its own, which a kept copy still begins with. */
const versionOf = ({ title }) => title.split(' ')[0];

/**
 * What can happen next, each with its weight. `hers` is what the phone's user has done and not
 * since undone or replaced with it in view, and `gone` is what she has deleted or put back.
 */
const EVENTS = {
  logSession: [
    3,
    ({ phone, tick, hers }) => hers.add(phone.logSession({ id: idOf(tick) })),
  ],
  buildRoutine: [
    2,
    ({ phone, tick, hers }) => {
      phone.saveRoutine(`routine-${tick}`, idOf(tick));
      hers.add(`routine-${tick}`);
    },
  ],
  chooseFocus: [1, ({ phone, n }) => phone.chooseFocus(FOCUSES[n % 4])],
  leaveOut: [
    2,
    ({ phone, tick, hers }) => {
      phone.leaveOut(...phone.state.profile.leftOut, `movement-${tick}`);
      hers.add(`movement-${tick}`);
    },
  ],
  putBack: [
    1,
    ({ phone, n, hers, gone }) =>
      pick(phone.state.profile.leftOut, n).forEach((id) => {
        phone.leaveOut(...phone.state.profile.leftOut.filter((other) => other !== id));
        hers.delete(id);
        gone.add(id);
      }),
  ],
  writeNote: [
    3,
    ({ phone, n, tick, notes }) =>
      pick(phone.sessions, n).forEach(({ id, note }) => {
        phone.writeNote(id, `note-${tick}.`);
        note?.split('\n').forEach((line) => notes.delete(`${id} ${line}`));
        notes.add(`${id} note-${tick}.`);
      }),
  ],
  renameRoutine: [
    5,
    ({ phone, n, tick, hers }) =>
      pick(phone.routines, n).forEach((routine) => {
        phone.saveRoutine(`routine-${tick}`, routine.id);
        hers.add(`routine-${tick}`).delete(versionOf(routine));
      }),
  ],
  deleteSession: [
    1,
    ({ phone, n, hers, gone }) =>
      pick(phone.sessions, n).forEach(({ id }) => {
        phone.deleteSession(id);
        hers.delete(id);
        gone.add(id);
      }),
  ],
  deleteRoutine: [
    1,
    ({ phone, n, hers }) =>
      pick(phone.routines, n).forEach((routine) => {
        phone.deleteRoutine(routine.id);
        hers.delete(versionOf(routine));
      }),
  ],
  handOver: [
    2,
    async ({ phone }) => {
      await phone.signOut();
      phone.user = PEOPLE.find((person) => person !== phone.user);
      await phone.signIn(phone.user, false);
      if (!phone.state.profile) {
        phone.chooseFocus('posture');
      }
    },
  ],
  startRound: [6, ({ phone, startRound }) => startRound(phone)],
  deliver: [14, ({ n }) => pick(mockNetwork.inFlight, n)[0]?.deliver()],
  goodSpell: [5, ({ phone, startRound }) => startRound(phone).then(deliverAll)],
  lose: [2, ({ n }) => pick(mockNetwork.inFlight, n)[0]?.lose()],
  repeat: [2, ({ n, tolerate }) => pick(mockNetwork.echoes, n)[0]?.().catch(tolerate)],
  restart: [2, ({ phone }) => phone.storage.open()],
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
  const phones = [];
  for (const { offset, msATick } of clocks) {
    const phone = await SyncPhone.open(mockNetwork, {
      clock: { now: () => START + offset + tick * msATick },
    });
    phone.chooseFocus(FOCUSES[phones.length]);
    [phone.user] = PEOPLE;
    await phone.signIn(phone.user);
    phones.push(phone);
  }
  const faults = [];
  const tolerate = (error) => error instanceof ApiFailure || faults.push(error);
  const busy = new Set();
  const deeds = new Map(
    PEOPLE.map((person) => [
      person,
      { hers: new Set(), gone: new Set(), notes: new Set(), ever: new Set() },
    ])
  );

  async function startRound(phone) {
    const { store } = phone;
    if (phone.state.account.id === null) {
      await phone.signIn(phone.user);
    }
    if (!busy.has(store)) {
      busy.add(store);
      phone
        .sync()
        .catch(tolerate)
        .then(() => busy.delete(store));
    }
  }

  // The first pass may meet a 401, and copies that one pass keeps are sent in the next.
  const calm = Array.from({ length: 15 }, (_, n) => ['goodSpell', n % 3]);
  const swap = [0, 1, 2].map((which) => ['handOver', which]);
  for (const [name, which, n] of [
    ...steps,
    ...calm,
    ...swap,
    ...calm,
    ...swap,
    ...calm,
  ]) {
    tick += 1;
    const phone = phones[which];
    const done = deeds.get(phone.user);
    await EVENTS[name][1]({ phone, n, tick, startRound, tolerate, ...done });
    done.hers.forEach((deed) => done.ever.add(deed));
    await settle();
  }

  const newPhones = new Map();
  for (const user of PEOPLE) {
    newPhones.set(user, Object.assign(await SyncPhone.open(mockNetwork), { user }));
    await startRound(newPhones.get(user)).then(deliverAll);
  }
  return { phones, newPhones, faults, deeds };
}

test('two people on three phones: all agree, nothing is lost, and nothing crosses accounts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(anyClock, anyClock, anyClock),
      fc.array(fc.noBias(anyStep), { minLength: 40, maxLength: 90, size: 'max' }),
      async (clocks, steps) => {
        const { phones, newPhones, faults, deeds } = await play(clocks, steps);
        expect(faults).toEqual([]);

        for (const [person, { hers, gone, notes, ever }] of deeds) {
          const { sessions, routines, state } = newPhones.get(person);
          const held = [
            ...sessions.map(({ id }) => id),
            ...routines.map(versionOf),
            ...(state.profile?.leftOut ?? []),
          ];
          expect({
            lost: [...hers].filter((deed) => !held.includes(deed)),
            broughtBack: held.filter((deed) => gone.has(deed)),
            crossed: held.filter((deed) => !ever.has(deed)),
          }).toEqual({ lost: [], broughtBack: [], crossed: [] });
          for (const { id, note } of sessions) {
            const latest = [...notes].filter((each) => each.startsWith(id));
            const lines = note?.split('\n').map((line) => `${id} ${line}`) ?? [];
            expect(lines).toEqual(expect.arrayContaining(latest));
          }
        }
        for (const phone of phones) {
          expect(phone.content).toEqual(newPhones.get(phone.user).content);
          expect(selectHasUnsent(phone.state)).toBe(false);
        }
      }
    ),
    { seed: 8, numRuns: 200, endOnFailure: true }
  );
}, 600_000);
