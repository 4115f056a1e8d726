/**
 * Keeps the words of both when two phones change one session's note unseen. Each visit to the
 * note leaves a stamp of its own, so the stamps show whose typing a version has taken in.
 */
import { SESSION_FIELDS, type SessionEdit } from '../records/session';
import { firstCharacters } from '../text';
import { MAX_NOTE_LENGTH } from '../values';
import { isLater, mergeFields, type Stamped } from './fieldByField';

type Noted = Stamped & Partial<Pick<SessionEdit, 'note'>>;

const VISIT = 'note@';

/** For a session whose note she has just changed. `visit` is an id that lasts while the note is open. */
export const stampVisit = <Kept extends Noted>(session: Kept, visit: string): Kept =>
  session.stamps?.note
    ? { ...session, stamps: { ...session.stamps, [VISIT + visit]: session.stamps.note } }
    : session;

const hasUnseenTyping = (one: Noted, other: Noted): boolean =>
  Object.entries(one.stamps ?? {}).some(
    ([name, stamp]) => name.startsWith(VISIT) && isLater(stamp, other.stamps?.[name])
  );

/** What both say is said once. */
function joined(first: string, second: string): string {
  const added = second.split('\n').filter((line) => !first.includes(line));
  return second.includes(first) ? second : [first, ...added].join('\n');
}

/** Returns `holder` itself when `challenger` adds nothing. */
export function mergeSessions(holder: Noted, challenger: Noted): Noted {
  const merged = mergeFields(holder, challenger, SESSION_FIELDS);
  const stamp = merged.stamps?.note;
  if (
    !stamp ||
    !hasUnseenTyping(holder, challenger) ||
    !hasUnseenTyping(challenger, holder)
  ) {
    return merged;
  }
  const lost = merged.note === holder.note ? challenger.note : holder.note;
  return {
    ...merged,
    note: firstCharacters(joined(merged.note ?? '', lost ?? ''), MAX_NOTE_LENGTH) || null,
    // Later than both, but earlier than any edit that has seen both.
    stamps: { ...merged.stamps, note: [stamp[0], stamp[1] + 1] },
  };
}
