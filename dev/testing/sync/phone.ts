/** A phone for sync tests: the real store and thunks, with a clock and a disk of its own. */
import { randomUUID } from 'node:crypto';

import { answersSaved, profileChanged } from '../../../src/store/slices/profileSlice';
import { routineDeleted, routineSaved } from '../../../src/store/slices/routinesSlice';
import {
  sessionDeleted,
  sessionRated,
  sessionStored,
} from '../../../src/store/slices/sessionsSlice';
import { requestCode, signOut } from '../../../src/store/sync/account';
import { finishSignIn, verifyCode } from '../../../src/store/sync/signIn';
import { syncOnce } from '../../../src/store/sync/syncOnce';
import { createMemoryStorage, createTestDevice } from '../device';
import { appOn } from '../launch';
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
  constructor(server, overrides = {}) {
    this.server = server;
    this.device = {
      ...idleDevice,
      apiUrl: server.url,
      storage: { backedUp: createMemoryStorage(), phoneOnly: createMemoryStorage() },
      tokenStore: createKeychain(),
      ...overrides,
    };
    this.app = appOn(this.device);
    // As in the app, replacing the store ends its round.
    this.storage.phase.subscribe(() => {
      this.life?.abort();
      this.life = new AbortController();
    });
  }

  static async open(server, overrides) {
    const phone = new SyncPhone(server, overrides);
    await phone.storage.open();
    return phone;
  }

  get storage() {
    return this.app.storage;
  }

  get store() {
    return this.app.opened().store;
  }

  get state() {
    return this.app.state();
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

  dispatch(action) {
    return this.store.dispatch(action);
  }

  chooseFocus(focus) {
    const answers = { focus, areas: ['neck'], preferredMinutes: 10, noFloor: false };
    this.dispatch(answersSaved({ answers, newId: randomUUID(), at: this.at }));
  }

  leaveOut(...leftOut) {
    this.dispatch(profileChanged({ changes: { leftOut }, at: this.at }));
  }

  logSession(fields = {}) {
    const session = sessionOn('2027-01-07', { updatedAt: this.at, ...fields });
    this.dispatch(sessionStored(session));
    return session.id;
  }

  writeNote(id, note, visit = randomUUID()) {
    this.dispatch(sessionRated({ id, note, at: this.at, visit }));
  }

  deleteSession(id) {
    this.dispatch(sessionDeleted(this.sessions.find((session) => session.id === id)));
  }

  saveRoutine(title, id = randomUUID(), items = [itemOf(id)]) {
    const content = {
      id,
      title,
      areas: ['legs'],
      needsFloor: false,
      items,
    };
    this.dispatch(
      routineSaved({ content, accountId: this.state.account.id, at: this.at })
    );
    return id;
  }

  deleteRoutine(id) {
    this.dispatch(routineDeleted(this.state.routines[id]));
  }

  async verify(email) {
    await this.store.dispatch(requestCode(email));
    return this.store.dispatch(
      verifyCode(this.storage, email, this.server.inbox.codeFor(email))
    );
  }

  /** Resolves with the question that she was asked, to which `keepRecords` is her answer. */
  async signIn(email, keepRecords) {
    const verified = await this.verify(email);
    if (verified.question && keepRecords === undefined) {
      throw new Error(`She was asked "${verified.question}"`);
    }
    await this.store.dispatch(
      finishSignIn(this.storage, verified, !verified.question || keepRecords)
    );
    return verified.question;
  }

  signOut() {
    return this.store.dispatch(signOut());
  }

  sync() {
    return this.store.dispatch(syncOnce(this.life.signal));
  }

  async signInAndSync(email, keepRecords) {
    const question = await this.signIn(email, keepRecords);
    await this.sync();
    return question;
  }
}
