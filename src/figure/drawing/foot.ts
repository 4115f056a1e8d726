/** Draws a bare ankle and foot. */
import type { Camera } from './camera';
import { type Shaded, stroke } from './contours';
import { capsule, circle, type Disc, gap, heading, hull, strand } from './outlines';
import type { Posed } from './patches';
import { closed, open } from './path';
import { type BoneView, keptWhileStill, viewOf } from './views';
import { BALL, HEEL, type LimbName, LIMBS, toesOf } from '../body/skeleton';
import type { Sign } from '../body/vector';

/** From the big toe outwards. */
const TOES = [
  { out: -2.45, length: 3.8, radius: 1.2 },
  { out: -0.5, length: 4, radius: 0.84 },
  { out: 1, length: 3.4, radius: 0.8 },
  { out: 2.3, length: 2.6, radius: 0.76 },
  { out: 3.4, length: 1.5, radius: 0.72 },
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

/** From the shin, round the ankle. One that doubles back in the picture would twist, so it is drawn in two. */
function fromShin(top: Disc, ankle: Disc, end: Disc): string {
  const down = heading(top, ankle);
  const { x, y } = heading(ankle, end);
  return x * down.x + y * down.y > -0.1 && gap(top, ankle) > 5
    ? open(strand([top, ankle, end, end]))
    : closed(capsule(top, ankle)) + open(strand([ankle, end, end]));
}

const hindfoot = keptWhileStill(
  (shin: BoneView, foot: BoneView, added: number): Shaded => {
    const top = shin.at(0, -28.5, 0, 2.7 + added);
    const heel = foot.at(0, HEEL.y - 0.2, HEEL.z + 0.3, 2.9);
    const instep = foot.at(0, -4, 7, 2.4);
    // A shin that points at the viewer shows the mouth of its legging, which the ankle must fill.
    const cuff =
      shin.near.y < -0.6 ? closed(circle(shin.at(0, -30.2, 0, 2.65 + added))) : '';
    return {
      fill:
        cuff +
        fromShin(top, shin.at(0, -37.5, 0, 2.15 + added * 0.6), heel) +
        fromShin(top, foot.at(0, -0.8, 0.5, 2.75 + added * 0.6), instep),
      shade: ankleBone(shin),
    };
  }
);

function drawToes(foot: BoneView, view: BoneView, side: Sign, isFlat: boolean): Shaded {
  // The lines between them fade as they turn edge on, and from behind the foot hides them.
  const line =
    view.near.z > -0.55
      ? Math.min(1.5 * Math.hypot(view.near.y, view.near.z) - 0.55, 0.24)
      : 0;
  let fill = '';
  let shade = '';
  for (let index = 0; index < TOES.length; index++) {
    const { out, length, radius } = TOES[index];
    const y = TOE_PADS + radius;
    const root = foot.at(
      out * side * 0.9,
      BALL.y + y + 0.55,
      BALL.z + length * 0.35 - 2.2,
      radius * 1.45
    );
    const tip = view.at(out * side, y, length, radius);
    fill += open(strand([root, tip, tip]));
    if (index && line > 0 && !isFlat) {
      const x = (out - radius * 0.92) * side;
      shade += stroke(
        [
          view.at(x * 0.95, y + 0.5, length - 2.7),
          view.at(x, y + 0.2, length - 0.4),
          view.at(x, y, length + 0.6),
        ],
        line
      );
    }
  }
  return { fill, shade };
}

/** All that stays put when the shin moves over a planted foot. */
const forefoot = keptWhileStill(
  (foot: BoneView, curl: number, side: Sign, camera: Camera, isFlat: boolean): Shaded => {
    const toes = drawToes(
      foot,
      viewOf(camera, toesOf({ end: foot.bone, curl })),
      side,
      isFlat
    );
    const arch = foot.at(0, -3.8, 4.4, 2.6);
    const inner = foot.at(-2 * side, BALL.y - 0.25, BALL.z - 0.7, 1.75);
    const outer = foot.at(2.6 * side, BALL.y - 0.65, BALL.z - 2, 1.35);
    const sole = [
      foot.at(0, HEEL.y - 0.4, HEEL.z + 0.6, 2.7),
      arch,
      foot.at(0, BALL.y, 10.5, 1.9),
    ];
    return {
      fill:
        closed(hull([arch, inner, outer], heading(arch, inner), 12)) +
        open(strand(sole)) +
        toes.fill,
      shade: toes.shade,
    };
  }
);

export function drawFoot(
  { body, camera, views }: Posed,
  name: LimbName,
  isFlat: boolean
): Shaded {
  const { lower: shin, end: foot } = views[name];
  const back = hindfoot(shin, foot, body.build.legs * 0.13);
  const front = forefoot(foot, body[name].curl, LIMBS[name].side, camera, isFlat);
  return { fill: back.fill + front.fill, shade: isFlat ? '' : back.shade + front.shade };
}
