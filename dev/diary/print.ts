/** A lived day as the diary prints it: as data, or for people. */
import sumBy from 'lodash-es/sumBy';

import type { LivedDay } from './live';
import { findBuiltin, movementById, itemMovement } from '../../src/catalog';
import { dottedLine } from '../../src/i18n/format/lists';
import { secondsOf, timelineOf } from '../../src/services/player/timeline';
import { transcriptOf } from '../../src/services/player/transcript';
import { learntText, purposeText } from '../../src/services/suggestion/wording';
import { selectLearnt, selectWishes } from '../../src/store/selectors/suggestion';
import type { PlanItem } from '../../src/types/plan';

export interface DiaryDay {
  title: string;
  cover: string | undefined;
  sourceId: string | null;
  seconds: number;
  items: (Pick<PlanItem, 'movementId' | 'gentler' | 'targetType' | 'target'> & {
    /** Both sides together. */
    workSeconds: number;
  })[];
}

export function asData({ plan, state }: LivedDay): DiaryDay {
  const segments = timelineOf(plan.items, state.preferences.restSeconds);
  return {
    title: plan.title,
    cover: state.suggestion?.cover,
    sourceId: plan.origin.routineId,
    seconds: secondsOf(segments),
    items: plan.items.map(({ movementId, gentler, targetType, target }, index) => ({
      movementId,
      gentler,
      targetType,
      target,
      workSeconds: sumBy(
        segments.filter(({ itemIndex }) => itemIndex === index),
        'workSeconds'
      ),
    })),
  };
}

/** "04:05" */
const clockText = (seconds: number): string =>
  new Date(seconds * 1000).toISOString().slice(14, 19);

export function asText(lived: LivedDay): string {
  const { day, plan, state } = lived;
  const wishes = selectWishes(state)!;
  const { title, cover, sourceId, seconds, items } = asData(lived);
  return [
    `${day}  ${title}`,
    dottedLine([
      clockText(seconds),
      cover && `picture: ${movementById(cover).name}`,
      sourceId ? `source: ${findBuiltin(sourceId)?.title}` : 'composed',
    ]),
    `${purposeText(plan.items, wishes)} ${learntText(plan.items, wishes, selectLearnt(state, day), day)}`.trim(),
    ...plan.items.map(
      (item, index) =>
        `${String(index + 1).padStart(4)}. ${dottedLine([
          itemMovement(item).name,
          item.gentler && 'gentler',
          item.bodyPosition.replace('_', ' '),
          `${item.target} ${item.targetType}${itemMovement(item).sided ? ' a side' : ''}`,
          `${items[index].workSeconds} s of work`,
        ])}`
    ),
    '',
    ...transcriptOf(plan, state).map(({ at, text }) => `    ${clockText(at)}  ${text}`),
    '',
  ].join('\n');
}
