/** Sorts changes of mixed kinds into the fields of a page. */
import type { Kind } from './api';
import type { Change } from './ranking';
import type { Page } from './sync';

type PageContent = Pick<Page, 'profile' | 'routines' | 'sessions'>;

/** The changes must be ones that the server has accepted under their kind. */
export function pageContent(entries: { kind: Kind; change: Change }[]): PageContent {
  const ofKind = (wanted: Kind): Change[] =>
    entries.filter(({ kind }) => kind === wanted).map(({ change }) => change);
  return {
    profile: ofKind('profile')[0] ?? null,
    routines: ofKind('routine'),
    sessions: ofKind('session'),
  } as PageContent;
}
