/** Where a form disagrees with the movement's facts, or its props with the figure. */
import { isOnFloor } from './contacts';
import { momentsOf } from './drawings';
import { aidsFor, propFor } from '../../src/catalog/movements';
import { type Animation, skeletonAt } from '../../src/figure/animation';
import { towardWall } from '../../src/figure/body/furniture';
import { dot } from '../../src/figure/body/vector';
import type { Showing } from '../../src/figure/form';
import { PADDING } from '../../src/figure/stage/paddingShapes';
import type { AidCounts, Movement } from '../../src/types/movement';

type Rule = [holds: boolean, message: string];

function paddingRules({ padding }: Animation): Rule[] {
  return padding.map(({ item, gap }) => {
    const [least, most] = PADDING[item].fills;
    return [
      gap === undefined || (gap >= least && gap <= most),
      `the ${item} has a gap of ${gap?.toFixed(1)} cm to fill, and can fill ${least} to ${most}`,
    ];
  });
}

/** She is shown just what she was told to fetch. */
function aidRules(aids: AidCounts, { padding, form }: Animation): Rule[] {
  const drawn = padding.map(({ item }) => (item.endsWith('Towel') ? 'towel' : item));
  return (['cushion', 'pillow', 'towel'] as const).map((aid) => [
    aid in aids === (drawn.includes(aid) || (aid === 'towel' && Boolean(form.strap))),
    `"aids" and "gentlerAids" say that it has ${aid in aids ? 'a' : 'no'} ${aid}`,
  ]);
}

export function mismatches(
  movement: Movement,
  { gentler, place }: Showing,
  animation: Animation
): string[] {
  const { form, props, track, arrows, camera } = animation;
  const isInBed = place === 'bed';
  const needsFloor = isInBed || movement.needsFloor;
  const addedProp = gentler ? movement.gentlerProp : undefined;
  const prop = propFor(movement, { gentler, place });
  const isEither = movement.position === 'either' && !isInBed && !addedProp;
  const isDown = momentsOf(movement, 2).some((moment) =>
    isOnFloor(skeletonAt(track, moment))
  );
  const drawnProp = props.support ?? (props.wall && 'wall') ?? (props.chair && 'chair');
  const numbered = [form.adjust, form.range].flatMap((field) => Object.keys(field ?? {}));
  const rules: Rule[] = [
    [isDown === needsFloor, `needsFloor is ${needsFloor}, but the poses disagree`],
    [Boolean(props.mat) === needsFloor, 'a floor movement, and no other, has a mat'],
    [
      (form.base === 'either') === isEither,
      'base is "either" exactly when the position is, and no gentlerProp is added',
    ],
    [
      isEither || drawnProp === prop,
      `the prop must be ${prop ?? 'absent'}, as "prop" and "gentlerProp" say`,
    ],
    [
      !props.wall || dot(towardWall(props.wall), camera.near) < 0.01,
      'the camera is behind the wall',
    ],
    [form.glow.length > 0, 'it needs a glow'],
    [
      arrows[form.keyStep - 1]?.length > 0,
      'keyStep must be a written step that has an arrow',
    ],
    [
      numbered.every((number) => Number(number) - 1 in track),
      '"adjust" and "range" take the numbers of written steps',
    ],
    ...paddingRules(animation),
    ...(isInBed ? [] : aidRules(aidsFor(movement, { gentler }), animation)),
  ];
  return rules.filter(([holds]) => !holds).map(([, message]) => message);
}
