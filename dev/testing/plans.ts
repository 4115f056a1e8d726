/** A store with a profile, and short ways to read and change its plans. */
import { createTestDevice } from './device';
import { defaultItem, movementById } from '../../src/catalog';
import { SUGGESTED_ROUTINE_ID } from '../../src/services/suggestion/suggest';
import { createAppStore } from '../../src/store';
import { entitlementChecked } from '../../src/store/slices/entitlementSlice';
import { planFor } from '../../src/store/thunks/plans';
import { saveAnswers } from '../../src/store/thunks/profile';
import { saveRoutine } from '../../src/store/thunks/routines';
import { refreshSuggestion } from '../../src/store/thunks/suggestion';

export const TODAYS = { routineId: SUGGESTED_ROUTINE_ID };

/** Items from movement ids with spaces between. */
export const itemsOf = (ids) =>
  ids
    .split(' ')
    .map((id, index) => ({ ...defaultItem(movementById(id)), id: `item${index}` }));

export const idsOf = (items) => items.map(({ movementId }) => movementId);

export function createPlanStore(answers = {}) {
  const device = createTestDevice();
  const store = createAppStore(device);
  const { dispatch, getState } = store;
  const app = {
    ...store,
    plan: (ref = TODAYS) => dispatch(planFor(ref)),
    /** What Today does whenever something that the suggestion depends on has changed. */
    refresh: () =>
      dispatch(
        refreshSuggestion({
          day: device.clock.localTime().day,
          premium: !!getState().entitlement?.premium,
        })
      ),
    answer(changes) {
      dispatch(saveAnswers({ ...getState().profile, ...changes }));
      app.refresh();
    },
    setPremium(premium) {
      const checkedAt = new Date().toISOString();
      dispatch(entitlementChecked({ premium, plan: null, expiresAt: null, checkedAt }));
      app.refresh();
    },
    build(ids, routineId = 'own') {
      dispatch(saveRoutine({ id: routineId, title: 'Mine', items: itemsOf(ids) }));
      return { routineId };
    },
  };
  app.answer({
    focus: 'posture',
    areas: ['neck', 'shoulders'],
    preferredMinutes: 10,
    noFloor: false,
    ...answers,
  });
  return app;
}
