/** Whatever she does, in whatever order, she is never given what she has ruled out or cannot open. */
import fc from 'fast-check';

import { PLACES } from '../../../contract/values';
import { createPlanStore, TODAYS } from '../../../dev/testing/plans';
import { builtinRoutines, findBuiltin, itemMovement } from '../../catalog';
import { swapsFor } from '../../services/plan/swaps';
import { CONCERNS } from '../../types/care';
import { selectLimits } from '../selectors/plans';
import { selectSessions } from '../selectors/sessions';
import { leaveOut, moveToPlace, resetRoutine, swapItem } from '../thunks/adjustments';
import { answerCare } from '../thunks/care';
import { openPlayer } from '../thunks/openPlayer';
import { planToResume } from '../thunks/plans';
import { closeSession } from '../thunks/playing';
import { revisePlayer } from '../thunks/revisePlayer';
import { startSession } from '../thunks/startSession';

const pick = (choices, number) => choices[number % choices.length];

/** Reads the catalog and the state itself, and none of the plan's own rules. */
function faultsOf(plan, { care, profile, entitlement }) {
  const hers = (concerns) => concerns.some((concern) => care.concerns.includes(concern));
  const isLocked = findBuiltin(plan.origin.routineId)?.premium && !entitlement?.premium;
  const ofItems = plan.items.flatMap((item) => {
    const { id, avoid, adapt, needsFloor, places, position } = itemMovement(item);
    const fits = {
      anywhere: true,
      no_floor: !needsFloor,
      standing: ['standing', 'either'].includes(position),
    };
    return [
      hers(avoid) && `${id} is avoided`,
      hers(adapt) && !item.gentler && `${id} is not gentler`,
      profile.leftOut.includes(id) && `${id} is left out`,
      !(fits[plan.place] ?? places.includes(plan.place)) &&
        `${id} is not for ${plan.place}`,
    ];
  });
  return [isLocked && 'locked', plan.items.length === 0 && 'empty', ...ofItems].filter(
    Boolean
  );
}

const isOnFloor = ({ place, items }) =>
  place !== 'bed' && items.some((item) => itemMovement(item).needsFloor);

function anySwap(app, plan, number) {
  const seen = pick(plan.items, number);
  return {
    seen,
    movementId: pick(swapsFor(plan, seen, selectLimits(app.getState())), number)?.id,
  };
}

/** Those that need a routine that she can open. */
const ROUTINE_ACTIONS = {
  swap(app, number, ref) {
    const before = app.plan(ref);
    const { seen, movementId } = anySwap(app, before, number);
    app.dispatch(swapItem(ref, seen, movementId));
    expect(isOnFloor(app.plan(ref)) && !isOnFloor(before)).toBe(false);
  },
  leaveOut(app, number, ref) {
    const before = app.plan(ref);
    app.dispatch(leaveOut(pick(before.items, number).movementId, ref));
    const after = app.plan(ref);
    expect(!after.refused && isOnFloor(after) && !isOnFloor(before)).toBe(false);
  },
  move: (app, number, ref) => app.dispatch(moveToPlace(ref, pick(PLACES, number))),
  reset: (app, _, ref) => app.dispatch(resetRoutine(ref)),
  start: (app, _, ref) => app.dispatch(startSession(app.plan(ref))),
};

const OTHER_ACTIONS = {
  answerCare: (app, number) =>
    app.dispatch(answerCare(CONCERNS.filter((_, index) => number % (index + 2) === 0))),
  setPremium: (app, number) => app.setPremium(number % 2 === 0),
  allowFloor: (app) => app.answer({ noFloor: false }),
  ruleOutFloor(app) {
    const wasAllowed = !app
      .getState()
      .checkpoint?.plan.items.some(({ objections }) => objections.length > 0);
    app.answer({ noFloor: true });
    const resumed = app.dispatch(planToResume());
    expect(wasAllowed && !resumed.refused && isOnFloor(resumed)).toBe(false);
  },
  resumeAndSwap(app, number) {
    const player = app.dispatch(openPlayer());
    if (player) {
      player.send('skip');
      app.dispatch(revisePlayer(player, anySwap(app, player.plan(), number)));
      expect(faultsOf(player.plan(), app.getState())).toEqual([]);
    }
  },
  finish: (app) => app.dispatch(closeSession('completed')),
};

test('no preview, start, resume or repeat holds a forbidden movement or a locked routine', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });
  const names = Object.keys({ ...ROUTINE_ACTIONS, ...OTHER_ACTIONS });
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(10_000), fc.nat(2)), {
    minLength: 10,
    maxLength: 30,
  });
  let checked = 0;
  fc.assert(
    fc.property(fc.nat(), fc.nat(), steps, (first, second, actions) => {
      const app = createPlanStore({ areas: ['lower_back', 'hips'] });
      const refs = [
        TODAYS,
        ...[first, second].map((number) => ({
          routineId: pick(builtinRoutines, number).id,
        })),
      ];
      for (const [name, number, which] of actions) {
        if (name in OTHER_ACTIONS || !app.plan(refs[which]).refused) {
          (OTHER_ACTIONS[name] ?? ROUTINE_ACTIONS[name])(app, number, refs[which]);
        }
        const repeats = selectSessions(app.getState()).map(({ id }) => ({
          sessionId: id,
        }));
        const plans = [
          ...[...refs, ...repeats].map(app.plan),
          app.dispatch(planToResume()),
        ].filter(({ refused }) => !refused);
        expect(plans.flatMap((plan) => faultsOf(plan, app.getState()))).toEqual([]);
        checked += plans.length;
      }
    }),
    { seed: 12, numRuns: 200 }
  );
  expect(checked).toBeGreaterThan(5000);
});
