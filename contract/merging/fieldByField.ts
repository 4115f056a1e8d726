/**
 * Merges two versions of a record field by field. Each field that she has changed carries a
 * stamp, and the later stamp wins. A default has none, so it never beats an answer.
 */
import isEqual from 'lodash-es/isEqual';

import { outranks, type Edit } from '../ranking';
import type { Stamps } from '../records/fields';

export interface Stamped extends Edit {
  stamps?: Stamps;
}

export interface FieldRules {
  /** What the fields hold before she has touched them. */
  defaults: object;
  /** Lists of ids that merge as sets. Each member is stamped as `field:member`. */
  sets: readonly string[];
}

type Fields = Map<string, unknown>;

function fieldsOf(record: Stamped, { sets }: FieldRules): Fields {
  const { id, editCount, updatedAt, stamps, ...content } = record;
  return new Map(
    Object.entries<unknown>(content).flatMap(([name, value]): [string, unknown][] =>
      sets.includes(name)
        ? (value as string[]).map((member) => [`${name}:${member}`, true])
        : [[name, value]]
    )
  );
}

function contentOf(fields: Fields, { sets }: FieldRules): object {
  const present = [...fields].filter(([, value]) => value !== undefined);
  const membersOf = (set: string): string[] =>
    present.flatMap(([name]) =>
      name.startsWith(`${set}:`) ? name.slice(set.length + 1) : []
    );
  return Object.fromEntries([
    ...present.filter(([name]) => !name.includes(':')),
    ...sets.map((set) => [set, membersOf(set)]),
  ]);
}

function stampsForChanges(before: Stamped, after: Stamped, rules: FieldRules): Stamps {
  const [was, is] = [fieldsOf(before, rules), fieldsOf(after, rules)];
  return Object.fromEntries(
    [...new Set([...was.keys(), ...is.keys()])]
      .filter((name) => !isEqual(was.get(name), is.get(name)))
      .map((name) => [name, [after.editCount, Date.parse(after.updatedAt)]])
  );
}

/** The first release wrote no stamps. In its records, whatever is not a default is an answer. */
export const stampsOf = (record: Stamped, rules: FieldRules): Stamps =>
  record.stamps ?? stampsForChanges({ ...record, ...rules.defaults }, record, rules);

/** `after` is an edit of `before`. */
export const stampEdit = <Kept extends Stamped>(
  before: Kept,
  after: Kept,
  rules: FieldRules
): Kept => ({
  ...after,
  stamps: { ...stampsOf(before, rules), ...stampsForChanges(before, after, rules) },
});

export const isLater = (
  stamp: Stamps[string],
  other: Stamps[string] | undefined
): boolean => !other || (stamp[0] - other[0] || stamp[1] - other[1]) > 0;

/** Returns `holder` itself when `challenger` adds nothing. */
export function mergeFields<Kept extends Stamped>(
  holder: Kept,
  challenger: Kept,
  rules: FieldRules
): Kept {
  const isNewer = outranks(challenger, holder);
  if (!challenger.stamps) {
    // A first-release edit wins or loses whole, but for the fields that it does not know.
    const whole = { ...holder, ...challenger };
    const edit = holder.stamps ? stampEdit(holder, whole, rules) : whole;
    return isNewer ? edit : holder;
  }

  const held = stampsOf(holder, rules);
  const won = Object.entries(challenger.stamps).filter(([name, stamp]) =>
    isLater(stamp, held[name])
  );
  if (won.length === 0) {
    return holder;
  }
  const fields = fieldsOf(holder, rules);
  const offered = fieldsOf(challenger, rules);
  won.forEach(([name]) => fields.set(name, offered.get(name)));
  return {
    ...contentOf(fields, rules),
    id: holder.id,
    editCount: Math.max(challenger.editCount, holder.editCount + 1),
    updatedAt: (isNewer ? challenger : holder).updatedAt,
    stamps: { ...held, ...Object.fromEntries(won) },
  } as Kept;
}
