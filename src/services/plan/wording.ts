/** What a plan changed, and why, in words. */
import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';

import { isConcern } from './limits';
import { suitsHer } from './listing';
import { movementById } from '../../catalog';
import { i18n } from '../../i18n';
import { dottedLine, sentenceList } from '../../i18n/format/lists';
import type { Objection, Plan, PlanItem } from '../../types/plan';

/** "your knees and your wrists" */
export const concernsText = (objections: readonly Objection[]): string =>
  sentenceList(
    uniq(objections.filter(isConcern)).map((concern) =>
      i18n.t(`care.concern.${concern}.reason`)
    )
  );

/** The mark on a movement that she may choose all the same. Empty when it needs none. */
export function markText(objections: readonly Objection[]): string {
  if (objections.some(isConcern)) {
    return i18n.t('routine.mark.concern', { concerns: concernsText(objections) });
  }
  return objections.includes('left_out') ? i18n.t('routine.mark.leftOut') : '';
}

/** "2 movements changed for your knees.", a line for each reason. Empty when nothing was replaced. */
export function changesText(plan: Plan): string {
  const { replacements } = plan;
  const concerns = concernsText(replacements.map(({ reason }) => reason));
  const place = plan.place === 'anywhere' ? 'no_floor' : plan.place;
  const byKind = groupBy(replacements, ({ reason }) =>
    isConcern(reason) ? 'concern' : reason
  );
  const dropped = replacements
    .filter(({ to }) => !to)
    .map(({ from }) => movementById(from).name);
  return [
    !suitsHer(plan) && i18n.t('routine.changed.unsuited'),
    ...(['concern', 'place', 'left_out'] as const).map(
      (kind) =>
        byKind[kind] &&
        i18n.t(`routine.changed.${kind}`, {
          count: byKind[kind].length,
          concerns,
          where: i18n.t(`routine.where.${place}`),
        })
    ),
    dropped.length > 0 &&
      i18n.t('routine.changed.dropped', { names: sentenceList(uniq(dropped)) }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** "Instead of Low lunge · Gentler form" */
export function itemNote({ replacements }: Plan, item: PlanItem): string {
  const replaced = replacements.find(({ itemId }) => itemId === item.id);
  return dottedLine([
    replaced && i18n.t('routine.instead', { name: movementById(replaced.from).name }),
    item.gentler && i18n.t('routine.gentler'),
  ]);
}
