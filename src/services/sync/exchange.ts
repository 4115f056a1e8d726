/** One round of sync: pull what is new, then push what is unsent. Safe to cut off anywhere. */
import type { Api } from './api';
import { failedWith } from './failure';
import { intoBatches } from './unsent';
import { entriesOf, type Entry } from '../../../contract/pages';
import type { Change } from '../../../contract/ranking';
import { KINDS, type Kind } from '../../../contract/records';
import type { Cursor } from '../../../contract/sync';

/** The phone's side of the exchange, for the account that is signed in. */
export interface Local {
  cursor(): Cursor;
  unsent(kind: Kind): Change[];
  take(entries: Entry[], cursor: Cursor): void;
  startOver(): void;
}

async function pullAll(api: Api, local: Local): Promise<void> {
  for (let more = true; more;) {
    const since = local.cursor();
    try {
      const page = await api.pull(since);
      local.take(entriesOf(page), { revision: page.revision, after: page.after });
      more = page.more;
    } catch (error) {
      if (since.revision === 0 || !failedWith(error, 'unknown_revision')) {
        throw error;
      }
      local.startOver();
    }
  }
}

/**
 * A change counts as sent only once the cursor covers it. Otherwise a restore could drop
 * it from the server while the cursor stayed valid, and nobody would send it again.
 */
async function push(
  api: Api,
  local: Local,
  kind: Kind,
  batch: Change[]
): Promise<number> {
  const { previous, revision, outranked, rejected } = await api.push(kind, batch);
  if (previous === local.cursor().revision && outranked.length === 0) {
    // A pull would bring back only what was just pushed.
    const accepted = batch
      .filter((_change, position) => !rejected.some(({ index }) => index === position))
      .map((change) => ({ kind, change }));
    local.take(accepted, { revision });
  } else {
    await pullAll(api, local);
  }
  return rejected.length;
}

/** Resolves with the number of changes that the server rejected. They stay unsent. */
export async function exchange(api: Api, local: Local): Promise<number> {
  await pullAll(api, local);
  let rejected = 0;
  for (const kind of KINDS) {
    for (const batch of intoBatches(local.unsent(kind))) {
      rejected += await push(api, local, kind, batch).catch((error) =>
        // A record too large for any push is alone in its batch.
        failedWith(error, 'too_large') ? batch.length : Promise.reject(error)
      );
    }
  }
  return rejected;
}
