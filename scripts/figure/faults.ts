/** Goes through a movement frame by frame, and says what its author must put right. */
import { BUDGET } from './budget';
import { sinkingFindings, slipFindings } from './contacts';
import { type Drawing, labelOf, momentsOf, showingsOf } from './drawings';
import { type Finding, jointFindings } from './joints';
import { mismatches } from './mismatches';
import {
  type Animation,
  animationFor,
  frameAt,
  skeletonAt,
} from '../../src/figure/animation';
import type { StepMoment } from '../../src/figure/beats';
import { ball } from '../../src/figure/body/bulk';
import { landmarkAt } from '../../src/figure/body/landmarks';
import type { Skeleton } from '../../src/figure/body/skeleton';
import { boxAround } from '../../src/figure/drawing/outlines';
import { setupFor, type Showing } from '../../src/figure/form';
import { spanAt } from '../../src/figure/motion/track';
import { flattened } from '../../src/figure/stage/bounds';
import { subjectOf } from '../../src/figure/stage/crop';
import { guidesFor } from '../../src/services/movement/guides';
import type { GuideId, Shape } from '../../src/types/figure';

/** A multiple of 2, 3 and 4, so that the samples fall on the poses of a path. */
const FRAMES_A_STEP = 12;
const ROUNDING = 0.01;

function cropFindings(body: Skeleton, { form, camera, box }: Animation): Finding[] {
  const subjects = [
    { name: 'her body', balls: subjectOf(body, form.camera.crop ?? 'whole') },
    ...form.glow.map((name) => ({ name, balls: [ball(landmarkAt(body, name), 0)] })),
  ];
  return subjects.map(({ name, balls }) => {
    const { left, top, right, bottom } = boxAround(flattened(camera, balls));
    return {
      topic: `${name} cropped`,
      excess: Math.max(
        box.left - left,
        box.top - top,
        right - box.right,
        bottom - box.bottom
      ),
      message: `${name} leaves the picture: choose a wider "crop"`,
    };
  });
}

function costFindings(shapes: Shape[]): Finding[] {
  return [
    {
      topic: 'paths',
      excess: shapes.length - BUDGET.paths,
      message: `${shapes.length} paths are too many: use fewer glows`,
    },
    {
      topic: 'numbers',
      excess: Number(shapes.some(({ d }) => d.includes('NaN'))),
      message: 'a shape cannot be drawn',
    },
  ];
}

/** The worst finding on each topic, in any frame and on any of the guides. */
function frameFaults({ movement }: Drawing, animations: Animation[]): string[] {
  const worst = new Map<string, Finding & StepMoment & { guides: Set<GuideId> }>();
  animations.forEach((animation, index) => {
    // The builds share their bones, so the first is looked at closely and the rest at each pose.
    const moments = momentsOf(movement, FRAMES_A_STEP).filter(({ step, progress }) => {
      const { length } = animation.track[step].keys;
      return length && (!index || Number.isInteger(progress * Math.min(length, 4) * 2));
    });
    for (const moment of moments) {
      const body = skeletonAt(animation.track, moment);
      for (const finding of [
        ...jointFindings(body),
        ...sinkingFindings(body, animation),
        ...slipFindings(body, spanAt(animation.track, moment)),
        ...cropFindings(body, animation),
        ...(Number.isInteger(moment.progress * 2)
          ? costFindings(frameAt(animation, moment))
          : []),
      ].filter(({ excess }) => excess > ROUNDING)) {
        const before = worst.get(finding.topic);
        const guides = (before?.guides ?? new Set<GuideId>()).add(animation.guide);
        if (finding.excess > (before?.excess ?? 0) + ROUNDING) {
          worst.set(finding.topic, { ...finding, ...moment, guides });
        }
      }
    }
  });
  return [...worst.values()].map(({ step, progress, message, guides }) => {
    const who = guides.has(animations[0].guide) ? '' : ` (${[...guides].join(', ')})`;
    return `step ${step + 1} at ${Math.round(progress * 100)}%: ${message}${who}`;
  });
}

function faultsIn(drawing: Drawing, showing: Showing): string[] {
  const { movement, scene } = drawing;
  if (setupFor(scene, showing).form.steps.length !== movement.beats.length) {
    return [`"steps" needs ${movement.beats.length} entries, one for each beat`];
  }
  try {
    const animations = guidesFor([movement], showing.place).map((guide) =>
      animationFor(scene, { ...showing, guide })
    );
    return [
      ...mismatches(movement, showing, animations[0]),
      ...frameFaults(drawing, animations),
    ];
  } catch (error) {
    return [(error as Error).message];
  }
}

/** In every form and place, on every guide who may show it. */
export function faultsOf(drawing: Drawing, showings = showingsOf(drawing)): string[] {
  return showings.flatMap((showing) =>
    faultsIn(drawing, showing).map((fault) => `${labelOf(drawing, showing)}: ${fault}`)
  );
}
