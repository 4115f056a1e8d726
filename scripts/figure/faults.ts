/** Goes through a movement frame by frame, and says what its author must put right. */
import { BUDGET } from './budget';
import { isOnFloor, sinkingFindings, slipFindings } from './contacts';
import { basesOf, type Drawing, momentsOf } from './drawings';
import { type Finding, jointFindings } from './joints';
import {
  type Animation,
  animationFor,
  frameAt,
  skeletonAt,
} from '../../src/figure/animation';
import type { StepMoment } from '../../src/figure/beats';
import { ball } from '../../src/figure/body/bulk';
import { towardWall } from '../../src/figure/body/furniture';
import { landmarkAt } from '../../src/figure/body/landmarks';
import type { Skeleton } from '../../src/figure/body/skeleton';
import { dot } from '../../src/figure/body/vector';
import { boxAround } from '../../src/figure/drawing/outlines';
import { spanAt } from '../../src/figure/motion/track';
import { flattened } from '../../src/figure/stage/bounds';
import { subjectOf } from '../../src/figure/stage/crop';
import type { EitherBase, Shape } from '../../src/types/figure';

/** A multiple of 2, 3 and 4, so that the samples fall on the poses of a path. */
const FRAMES_A_STEP = 12;
const ROUNDING = 0.01;

function cropFindings(body: Skeleton, { scene, camera, box }: Animation): Finding[] {
  const subjects = [
    { name: 'her body', balls: subjectOf(body, scene.camera.crop ?? 'whole') },
    ...scene.glow.map((name) => ({ name, balls: [ball(landmarkAt(body, name), 0)] })),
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

/** Where the scene disagrees with the movement's facts. */
function mismatches(
  { movement, scene }: Drawing,
  { props, track, arrows, camera }: Animation
): string[] {
  const { needsFloor, position, prop } = movement;
  const isDown = momentsOf(movement, 2).some((moment) =>
    isOnFloor(skeletonAt(track, moment))
  );
  const drawnProp = (props.wall && 'wall') ?? (props.chair && 'chair');
  const rules: [holds: boolean, message: string][] = [
    [isDown === needsFloor, `needsFloor is ${needsFloor}, but the poses disagree`],
    [Boolean(props.mat) === needsFloor, 'a floor movement, and no other, has a mat'],
    [
      (scene.base === 'either') === (position === 'either'),
      'base is "either" exactly when the position is',
    ],
    [position === 'either' || drawnProp === prop, `the prop must be ${prop ?? 'absent'}`],
    [
      !props.wall || dot(towardWall(props.wall), camera.near) < ROUNDING,
      'the camera is behind the wall',
    ],
    [scene.glow.length > 0, 'it needs a glow'],
    [
      arrows[scene.keyStep - 1]?.length > 0,
      'keyStep must be a written step that has an arrow',
    ],
  ];
  return rules.filter(([holds]) => !holds).map(([, message]) => message);
}

function faultsOn(drawing: Drawing, base: EitherBase): string[] {
  const animation = animationFor(drawing.scene, base);
  const worst = new Map<string, Finding & StepMoment>();
  for (const moment of momentsOf(drawing.movement, FRAMES_A_STEP)) {
    const body = skeletonAt(animation.track, moment);
    for (const finding of [
      ...jointFindings(body),
      ...sinkingFindings(body, animation),
      ...slipFindings(body, spanAt(animation.track, moment)),
      ...cropFindings(body, animation),
      ...costFindings(frameAt(animation, moment)),
    ]) {
      if (finding.excess > (worst.get(finding.topic)?.excess ?? 0) + ROUNDING) {
        worst.set(finding.topic, { ...finding, ...moment });
      }
    }
  }
  return [
    ...mismatches(drawing, animation),
    ...[...worst.values()].map(
      ({ step, progress, message }) =>
        `step ${step + 1} at ${Math.round(progress * 100)}%: ${message}`
    ),
  ];
}

export function faultsOf(drawing: Drawing): string[] {
  const { movement, scene } = drawing;
  if (scene.steps.length !== movement.beats.length) {
    return [
      `${movement.id}: "steps" needs ${movement.beats.length} entries, one for each beat`,
    ];
  }
  return basesOf(scene).flatMap((base) => {
    const label = scene.base === 'either' ? `${movement.id} (${base})` : movement.id;
    try {
      return faultsOn(drawing, base).map((fault) => `${label}: ${fault}`);
    } catch (error) {
      return `${label}: ${(error as Error).message}`;
    }
  });
}
