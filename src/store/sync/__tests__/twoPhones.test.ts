import pick from 'lodash-es/pick';

import { newAddress, serveApi } from '../../../../dev/testing/server/api';
import {
  itemOf,
  profileEdit,
  routineEdit,
  sessionEdit,
} from '../../../../dev/testing/server/edits';
import { SyncPhone } from '../../../../dev/testing/sync/phone';
import { UNANSWERED } from '../../../services/profile/answers';
import { profileChanged } from '../../slices/profileSlice';
import { sessionRated } from '../../slices/sessionsSlice';
import { planFor } from '../../thunks/plans';
import { saveAnswers } from '../../thunks/profile';
import { saveRoutine } from '../../thunks/routines';
import { selectHasUnsent } from '../selectors';

const api = serveApi('memory');
let email, a, b;

const titlesOn = (phone) => phone.routines.map(({ title }) => title).sort();
const refusalsOn = (phone) =>
  phone.routines.map(({ id }) => phone.dispatch(planFor({ routineId: id })).refused);

async function syncUntilAlike(first = a, second = b) {
  for (const phone of [first, second, first, second, first]) {
    await phone.sync();
  }
  expect(a.content).toEqual(b.content);
}

beforeEach(async () => {
  email = newAddress();
  [a, b] = [await SyncPhone.open(api), await SyncPhone.open(api)];
});

test('defaults that she skipped into never beat her answers', async () => {
  a.dispatch(saveAnswers({ ...UNANSWERED, focus: 'unwind', noFloor: true }));
  a.leaveOut('bridge', 'sphinx');
  b.device.clock = { now: () => Date.parse('2099-01-01') };
  b.dispatch(saveAnswers(UNANSWERED));
  await b.signInAndSync(email);
  await a.signIn(email);
  await syncUntilAlike();
  expect(b.state.profile).toMatchObject({
    focus: 'unwind',
    noFloor: true,
    leftOut: ['bridge', 'sphinx'],
  });
});

describe('on one account', () => {
  let id;
  beforeEach(async () => {
    a.chooseFocus('posture');
    a.leaveOut('bridge');
    id = a.saveRoutine('Morning');
    await a.signInAndSync(email);
    await b.signInAndSync(email);
  });

  test('the profile merges by field, and left-out movements as a set', async () => {
    a.leaveOut('bridge', 'sphinx');
    a.dispatch(profileChanged({ changes: { place: 'desk' }, at: a.at }));
    b.chooseFocus('unwind');
    b.leaveOut('clamshell');
    await syncUntilAlike();
    expect(a.state.profile).toMatchObject({
      focus: 'unwind',
      place: 'desk',
      leftOut: ['sphinx', 'clamshell'],
    });

    b.dispatch(profileChanged({ changes: { place: undefined }, at: b.at }));
    await syncUntilAlike();
    expect(a.state.profile.place).toBeUndefined();
  });

  test('a session keeps the feeling from one and the note from the other', async () => {
    const sessionId = a.logSession();
    await syncUntilAlike();
    a.dispatch(sessionRated({ id: sessionId, feeling: 5, at: a.at }));
    b.writeNote(sessionId, 'Looser');
    await syncUntilAlike();
    expect(a.sessions).toMatchObject([{ feeling: 5, note: 'Looser' }]);
  });

  test.each([
    ['Hip tight', 'Slept well', ['Hip tight', 'Slept well']],
    ['Looser\nHip tight', 'Looser\nSlept well', ['Hip tight', 'Looser', 'Slept well']],
    ['Looser today', 'Looser today, mostly', ['Looser today, mostly']],
    ['Hip tight', null, ['Hip tight']],
  ])(
    'a note changed to %j and to %j keeps the words of both',
    async (one, other, lines) => {
      const sessionId = a.logSession({ note: 'Looser' });
      await syncUntilAlike();
      a.writeNote(sessionId, one);
      b.writeNote(sessionId, other);
      await syncUntilAlike();
      expect(a.sessions[0].note.split('\n').sort()).toEqual(lines);

      a.writeNote(sessionId, 'Tidied');
      await syncUntilAlike();
      expect(b.sessions[0].note).toBe('Tidied');
    }
  );

  test('what she types over on one phone stays gone', async () => {
    const sessionId = a.logSession();
    a.writeNote(sessionId, 'Tihgt', 'one visit');
    await a.sync();
    a.writeNote(sessionId, 'Tight', 'one visit');
    await syncUntilAlike();
    expect(b.sessions[0].note).toBe('Tight');
  });

  test('a change that arrives while she has the routine in the builder is kept too', async () => {
    const [opened] = b.routines;
    a.saveRoutine('Evening', id);
    await syncUntilAlike();
    b.dispatch(saveRoutine({ ...opened, title: 'Noon' }, opened));
    await syncUntilAlike();
    expect(titlesOn(a)).toEqual(['Evening', 'Noon']);
    expect(b.state.routines[id].title).toBe('Noon');
    expect(b.state.dataNotices).toMatchObject([{ title: 'Evening' }]);
    expect(refusalsOn(a)).toEqual([undefined, undefined]);
  });

  test('a routine changed on both is kept twice, with a word and no paywall', async () => {
    [9, 10].forEach((target) =>
      a.saveRoutine('Morning', id, [{ ...itemOf(id), target }])
    );
    b.saveRoutine('Evening', id, [
      itemOf(id),
      itemOf(id, 'wall-push-up'),
      itemOf(id, 'mini-squat'),
    ]);
    await syncUntilAlike();
    expect(
      a.routines
        .map(({ title, items }) => [title, items.map(({ target }) => target)])
        .sort()
    ).toEqual([
      ['Evening', [8, 8, 8]],
      ['Morning', [10]],
    ]);
    expect(b.state.dataNotices).toEqual([
      { kind: 'routineKept', title: 'Evening', otherPhone: 'changed' },
    ]);
    expect(refusalsOn(a)).toEqual([undefined, undefined]);
  });

  test('two versions get two names within the limit, and the same change makes one', async () => {
    const title = '🌿'.repeat(40);
    [a, b].forEach((phone) => phone.saveRoutine(title, id));
    await syncUntilAlike();
    expect(titlesOn(a)).toEqual([title]);

    [a, b].forEach((phone, n) =>
      phone.saveRoutine(title, id, [{ ...itemOf(id), target: n + 1 }])
    );
    await syncUntilAlike();
    expect(titlesOn(a)).toEqual([`${'🌿'.repeat(36)} (2)`, title]);
  });

  test.each(['deletion', 'edit'])(
    'an edit outlives a deletion that did not see it, when the %s syncs first',
    async (first) => {
      a.deleteRoutine(id);
      a.saveRoutine('In its place');
      b.saveRoutine('Reworked', id);
      await (first === 'deletion' ? syncUntilAlike(a, b) : syncUntilAlike(b, a));
      expect(titlesOn(a)).toEqual(['In its place', 'Reworked']);
      expect(refusalsOn(a)).toEqual([undefined, undefined]);
    }
  );

  test('a routine that went while she had it in the builder is still saved', async () => {
    const [draft] = b.routines;
    a.deleteRoutine(id);
    await syncUntilAlike();
    expect(b.routines).toEqual([]);
    b.dispatch(saveRoutine(draft));
    await syncUntilAlike();
    expect(titlesOn(a)).toEqual(['Morning']);
  });

  describe('with a first-release phone', () => {
    let old;
    /** That release drops the fields that it does not know. */
    const editOnOld = (record, example, changes) => ({
      ...pick(record, Object.keys(example)),
      editCount: record.editCount + 1,
      ...changes,
    });
    beforeEach(async () => {
      old = await api.signIn(email);
    });

    test('its edits arrive, and what it does not know survives them', async () => {
      a.logSession({ place: 'desk', effort: 'easy' });
      await a.sync();
      const { profile, routines, sessions } = await old.pull();
      await old.push('profile', [editOnOld(profile, profileEdit(), { leftOut: [] })]);
      await old.push('routines', [
        editOnOld(routines[0], routineEdit(), { title: 'Renamed' }),
      ]);
      await old.push('sessions', [
        editOnOld(sessions[0], sessionEdit(), { note: 'Old' }),
      ]);
      b.chooseFocus('unwind');
      await syncUntilAlike();
      expect(a.content).toMatchObject([
        { focus: 'unwind', leftOut: [] },
        { title: 'Renamed' },
        { note: 'Old', place: 'desk', effort: 'easy' },
      ]);
    });

    test('an edit that it overwrote unseen is kept', async () => {
      const [seen] = (await old.pull()).routines;
      a.saveRoutine('New phone', id);
      await syncUntilAlike();
      await old.push('routines', [
        editOnOld(seen, routineEdit(), {
          title: 'Old phone',
          updatedAt: '2099-01-01T00:00:00Z',
        }),
      ]);
      await syncUntilAlike();
      expect(titlesOn(a)).toEqual(['New phone', 'Old phone']);
    });

    test('retired movements become their successors here, and nothing is sent back', async () => {
      const { profile, routines } = await old.pull();
      await old.push('profile', [
        editOnOld(profile, profileEdit(), { leftOut: ['puppy-stretch'] }),
      ]);
      const { revision } = await old.push('routines', [
        editOnOld(routines[0], routineEdit(), { items: [itemOf(id, 'wide-leg-reach')] }),
      ]);
      await syncUntilAlike();
      expect(a.content).toMatchObject([
        { leftOut: ['childs-pose'] },
        { items: [{ movementId: 'butterfly' }] },
      ]);
      expect((await old.pull(revision)).revision).toBe(revision);

      a.leaveOut();
      await syncUntilAlike();
      expect([b.state.profile.leftOut, selectHasUnsent(a.state)]).toEqual([[], false]);
    });
  });
});
