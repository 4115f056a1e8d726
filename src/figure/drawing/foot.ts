/** Draws a bare ankle and foot. */
import type { Camera } from './camera';
import { type Shaded, stroke } from './contours';
import {
  asideOf,
  capsule,
  type Disc,
  gap,
  heading,
  hull,
  partWay,
  strand,
} from './outlines';
import type { Posed } from './patches';
import { closed, open } from './path';
import { type BoneView, keptWhileStill, viewOf } from './views';
import { BALL, HEEL, type LimbName, LIMBS, toesOf } from '../body/skeleton';
import type { Sign } from '../body/vector';

/** From the big toe outwards. */
const TOES = [
  { out: -2.45, length: 4.2, radius: 1.2 },
  { out: -0.5, length: 4.5, radius: 0.84 },
  { out: 1, length: 3.9, radius: 0.8 },
  { out: 2.3, length: 3, radius: 0.76 },
  { out: 3.4, length: 1.8, radius: 0.72 },
];
/** The underside of the toes, from the joint that they bend at. */
const TOE_PADS = -2;

/** The curve under the ankle bone that faces the viewer. */
function ankleBone(shin: BoneView): string {
  const x = Math.sign(shin.near.x) * 1.6;
  const facing = Math.abs(shin.near.x) - 0.6;
  return facing > 0
    ? stroke(
        [shin.at(x, -38.4, -1.2), shin.at(x, -40.6, -1.3), shin.at(x, -40.3, 0.8)],
        Math.min(facing * 2, 0.35)
      )
    : '';
}

/** Two curves leave the shin: one into the heel, and one over the instep. */
const hindfoot = keptWhileStill(
  (shin: BoneView, foot: BoneView, added: number): Shaded => {
    const top = shin.at(0, -28.5, 0, 2.85 + added);
    const ankle = shin.at(0, -37.5, 0, 2.15 + added * 0.6);
    const heel = foot.at(0, HEEL.y - 0.2, HEEL.z + 0.3, 2.9);
    const crease = foot.at(0, -0.9, 0.5, 2.7 + added * 0.6);
    const instep = foot.at(0, -3.9, 7, 2.3);
    const downShin = heading(top, ankle);
    /** A curve that doubles back in the picture is hidden, and would twist. */
    const onTo = (bend: Disc, end: Disc): string => {
      const { x, y } = heading(bend, end);
      return x * downShin.x + y * downShin.y > -0.1 && gap(top, ankle) > 5
        ? open(strand([top, bend, end, end]))
        : closed(capsule(top, bend)) + closed(capsule(bend, end));
    };
    return {
      fill: onTo(ankle, heel) + onTo(crease, instep),
      shade: ankleBone(shin),
    };
  }
);

/** All that stays put when the shin moves over a planted foot. */
const forefoot = keptWhileStill(
  (foot: BoneView, curl: number, side: Sign, camera: Camera): Shaded => {
    const view = viewOf(camera, toesOf({ end: foot.bone, curl }));
    const body = [
      foot.at(0, -3.6, 4, 2.5),
      foot.at(-2 * side, BALL.y - 0.1, BALL.z - 0.7, 1.9),
      foot.at(2.6 * side, BALL.y - 0.65, BALL.z - 2, 1.35),
    ];
    let fill =
      closed(hull(body, heading(body[0], body[1]), 14)) +
      open(
        strand([
          foot.at(0, HEEL.y - 0.4, HEEL.z + 0.6, 2.7),
          foot.at(0, -4.3, 0.5, 2.7),
          foot.at(0, -3.8, 5, 2.4),
          foot.at(0, BALL.y, 10.5, 1.9),
        ])
      );
    let shade = '';
    const toes = TOES.map(({ out, length, radius }) => [
      view.at(
        out * side * 0.9,
        TOE_PADS + radius + 0.45,
        length * 0.35 - 2.2,
        radius + 0.3
      ),
      view.at(out * side, TOE_PADS + radius + 0.05, length - 1, radius + 0.05),
      view.at(out * side, TOE_PADS + radius, length, radius),
    ]);
    for (let index = 0; index < toes.length; index++) {
      const toe = toes[index];
      const before = toes[index - 1];
      fill += open(strand(toe));
      // From behind, the foot hides the toes.
      if (before && view.near.z > -0.55) {
        const apart = Math.abs(asideOf(toe[2], heading(toe[0], toe[2]), before[2]));
        const share = index === 1 ? 0.42 : 0.5;
        const from = partWay(
          partWay(toe[0], before[0], share),
          partWay(toe[1], before[1], share),
          0.35
        );
        const to = partWay(toe[2], before[2], share);
        shade +=
          apart > 0.5
            ? stroke(
                [from, partWay(from, to, 0.8), partWay(from, to, 1.2)],
                Math.min(apart - 0.42, 0.24)
              )
            : '';
      }
    }
    return { fill, shade };
  }
);

export function drawFoot({ body, camera, views }: Posed, name: LimbName): Shaded {
  const { lower: shin, end: foot } = views[name];
  const back = hindfoot(shin, foot, body.build.legs * 0.13);
  const front = forefoot(foot, body[name].curl, LIMBS[name].side, camera);
  return { fill: back.fill + front.fill, shade: back.shade + front.shade };
}
