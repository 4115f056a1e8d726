/** A phone for sync tests: the real store and thunks, with a clock and a disk of its own. */
import { randomUUID } from 'node:crypto';

import { createAppStore } from '../../../src/store';
import { answersSaved } from '../../../src/store/slices/profileSlice';
import { routineDeleted, routineSaved } from '../../../src/store/slices/routinesSlice';
import {
  sessionDeleted,
  sessionRated,
  sessionStored,
} from '../../../src/store/slices/sessionsSlice';
import { requestCode, signIn } from '../../../src/store/sync/account';
import { syncOnce } from '../../../src/store/sync/syncOnce';
import { createTestDevice } from '../device';
import { itemOf } from '../server/edits';
import { sessionOn } from '../sessions';

const idleDevice = createTestDevice();

function createKeychain() {
  let token = null;
  return {
    read: async () => token,
    write: async (value) => (token = value),
    clear: async () => (token = null),
  };
}

export class SyncPhone {
  /** `server` has the API's `url`, and an `inbox` to read codes from. */
  constructor(server, { now = Date.now, state = {} } = {}) {
    this.server = server;
    this.device = {
      ...idleDevice,
      apiUrl: server.url,
      clock: { now },
      tokenStore: createKeychain(),
    };
    this.saved = state;
    this.restart();
  }

  /** Ends any round, and loses whatever sync had dispatched since the last save. */
  restart() {
    this.life?.abort();
    this.life = new AbortController();
    this.store = createAppStore(this.device, {
      preloadedState: this.saved,
      save: async () => this.save(),
    });
  }

  save() {
    this.saved = this.state;
    return true;
  }

  get state() {
    return this.store.getState();
  }

  get sessions() {
    return this.state.sessions;
  }

  get routines() {
    return Object.values(this.state.routines).sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  /** What must come to be the same on all her phones. */
  get content() {
    const records = [this.state.profile ?? [], this.routines, this.sessions].flat();
    return records.map(({ syncedAt, ...record }) => record);
  }

  get at() {
    return new Date(this.device.clock.now()).toISOString();
  }

  edit(action) {
    this.store.dispatch(action);
    this.save();
  }

  chooseFocus(focus) {
    const answers = { focus, areas: ['neck'], preferredMinutes: 10, noFloor: false };
    this.edit(answersSaved({ answers, newId: randomUUID(), at: this.at }));
  }

  logSession(fields = {}) {
    const ownerId = this.state.account.id;
    const session = sessionOn('2027-01-07', { ownerId, updatedAt: this.at, ...fields });
    this.edit(sessionStored(session));
    return session.id;
  }

  writeNote(id, note) {
    this.edit(sessionRated({ id, note, feeling: 4, at: this.at }));
  }

  deleteSession(id) {
    this.edit(sessionDeleted(this.sessions.find((session) => session.id === id)));
  }

  saveRoutine(title, id = randomUUID()) {
    const content = {
      id,
      title,
      areas: ['legs'],
      needsFloor: false,
      items: [itemOf(id)],
    };
    this.edit(routineSaved({ content, accountId: this.state.account.id, at: this.at }));
    return id;
  }

  deleteRoutine(id) {
    this.edit(routineDeleted(this.state.routines[id]));
  }

  async signIn(email) {
    await this.store.dispatch(requestCode(email));
    await this.store.dispatch(signIn(email, this.server.inbox.codeFor(email)));
  }

  sync() {
    return this.store.dispatch(syncOnce(this.life.signal));
  }

  async signInAndSync(email) {
    await this.signIn(email);
    await this.sync();
  }
}
