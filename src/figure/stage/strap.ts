/** A towel held as a strap: from each hand round a limb, or from hand to hand. */
import { TOWEL } from './propColours';
import type { Strap } from '../../types/figure';
import { LIMB_PARTS } from '../body/bulk';
import { boneUnder, landmarkAt, landmarkFacing, SITES } from '../body/landmarks';
import { rotate } from '../body/rotation';
import type { Skeleton } from '../body/skeleton';
import { add, between, clamp, dot, type Vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import { strand } from '../drawing/outlines';
import type { Insert } from '../drawing/patches';
import { closed, open, UNITS } from '../drawing/path';

/** Half the width of what it goes round. */
const GIRTH: Record<string, number> = { upper: 7.5, lower: 5, end: 4.2 };
const ENDS = [
  { side: 1, hand: 'left' },
  { side: -1, hand: 'right' },
] as const;

/** The end that hangs from a hand, as the picture is seen. */
function looseEnd({ x, y }: Vector, length: number): string {
  const hem = [
    { x: x + 3, y: y + length - 1 },
    { x: x - 2.4, y: y + length },
  ];
  return closed([{ x: x - 1, y }, { x: x + 1, y }, hem[0], hem[0], hem[1], hem[1]]);
}

/** Each half is drawn just beneath the hand that holds it. */
export function strapInserts(
  { round, hand }: Strap,
  body: Skeleton,
  camera: Camera
): Insert[] {
  return ENDS.map((end) => {
    const holder = hand ?? end.hand;
    const palm = landmarkAt(body, `${holder}Hand`);
    const beneath = [LIMB_PARTS[`${holder}Arm`].lower];
    let path = [
      between(
        landmarkAt(body, 'leftHand'),
        landmarkAt(body, 'rightHand'),
        0.5 + end.side * 0.02
      ),
    ];
    let isFar = false;
    if (round) {
      const { limb, bone } = SITES[round];
      const girth = GIRTH[bone] ?? 12;
      const out = rotate(boneUnder(body, round).turn, end.side, 0, 0);
      const skin = add(landmarkAt(body, round), landmarkFacing(body, round), 1.8);
      path = [skin, add(between(skin, palm, 0.12), out, girth)];
      isFar = dot(out, camera.near) < -0.3;
      if (isFar && limb) {
        beneath.push(LIMB_PARTS[limb].upper, LIMB_PARTS[limb].lower);
      }
    }
    const slack = between(path[path.length - 1], palm, 0.7);
    const band = strand(
      path
        .map((point) => camera.project(point, 2.6))
        .concat(camera.project(slack, 2), camera.project(palm, 1.1))
    );
    return {
      beneath,
      shapes: [
        {
          d: looseEnd(camera.project(palm), clamp(palm.y, 2, 13)) + open(band),
          fill: isFar ? TOWEL.dark : TOWEL.light,
          stroke: TOWEL.darker,
          strokeWidth: 0.3 * UNITS,
        },
      ],
    };
  });
}
