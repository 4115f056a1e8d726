/** A page of changes has a field for each kind. These sort changes into it, and list them again. */
import { KINDS, SYNCED, type Kind } from './records';
import type { Page, UncheckedChange } from './sync';

type PageContent = Pick<Page, (typeof SYNCED)[Kind]['name']>;

export interface Entry {
  kind: Kind;
  change: UncheckedChange;
}

export const pageContent = (entries: Entry[]): PageContent =>
  Object.fromEntries(
    KINDS.map((kind) => {
      const { name, single } = SYNCED[kind];
      const changes = entries
        .filter((entry) => entry.kind === kind)
        .map(({ change }) => change);
      return [name, single ? (changes[0] ?? null) : changes];
    })
  ) as PageContent;

export const entriesOf = (page: PageContent): Entry[] =>
  KINDS.flatMap((kind) =>
    [page[SYNCED[kind].name] ?? []].flat().map((change) => ({ kind, change }))
  );
