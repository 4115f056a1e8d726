/** Reads a written leg, and chooses what it leaves out. */
import type { Hold } from './holds';
import { tiedTo, withOffset, writtenAngles } from './limbKeys';
import type { FloorSpot, LegPose } from '../../types/figure';
import { landmarkAt, landmarkFacing } from '../body/landmarks';
import { type Angles, reach, swing } from '../body/limbs';
import {
  about,
  fromAxes,
  relative,
  rotate,
  type Rotation,
  turned,
} from '../body/rotation';
import {
  ANKLE_HEIGHT,
  type Bone,
  KNEE_RADIUS,
  type LimbKind,
  type PartSkeleton,
} from '../body/skeleton';
import {
  add,
  cross,
  fromDirection,
  fromPlace,
  scale,
  type Sign,
  squareTo,
  subtract,
  unit,
  vector,
  type Vector,
} from '../body/vector';

const ANKLE_RADIUS = 3;
const PRESSED_CUSHION = 5;
const USUAL_TURN_OUT = 7;
const KNEELING_FOOT = {
  flat: { height: 4.6, pitch: 153, curl: 0 },
  tucked: { height: 15.2, pitch: 80, curl: 80 },
};

function footTurn(leg: LegPose, shin: Rotation, side: Sign): Rotation {
  if (leg.toes && leg.sole) {
    const toes = fromDirection(leg.toes, side);
    const up = scale(squareTo(fromDirection(leg.sole, side), toes), -1);
    return fromAxes(cross(up, toes), up);
  }
  return turned(shin, leg.point ?? 0, (leg.sway ?? 0) * side, 0);
}

/** Unless told otherwise, a knee bends about the line through both hips. */
function kneePole(leg: LegPose, root: Bone, ankle: Vector, side: Sign): Vector {
  return leg.knee
    ? fromDirection(leg.knee, side)
    : unit(cross(subtract(ankle, root.at), rotate(root.turn, 1, 0, 0)));
}

function kneelingHold(spot: FloorSpot, leg: LegPose, kind: LimbKind): Hold {
  const { height, pitch, curl } = KNEELING_FOOT[leg.tucked ? 'tucked' : 'flat'];
  const kneeHeight = KNEE_RADIUS + (leg.padded ? PRESSED_CUSHION : 0);
  const behind = Math.sqrt(kind.lower ** 2 - (height - kneeHeight) ** 2);
  return {
    at: vector(spot[0], height, spot[1] - behind),
    turn: about(pitch, 0, 0),
    pole: vector(0, -1, 1),
    knee: vector(spot[0], kneeHeight, spot[1]),
    rock: 0,
    curl,
    isOnFloor: true,
    slides: true,
  };
}

export function legHold(
  leg: LegPose,
  kind: LimbKind,
  root: Bone,
  body: PartSkeleton
): Hold {
  const { side } = kind;
  const { kneel, floor, on, at = [0, 0, 0], toeBend: curl = 0 } = leg;
  if (kneel) {
    return kneelingHold(kneel, leg, kind);
  }
  if (floor) {
    const ankle = vector(floor[0], ANKLE_HEIGHT, floor[1]);
    return {
      at: ankle,
      turn: about(0, (leg.turnOut ?? USUAL_TURN_OUT) * side, 0),
      pole: kneePole(leg, root, ankle, side),
      rock: (leg.heelUp ?? 0) - (leg.toesUp ?? 0),
      curl,
      isOnFloor: true,
      slides: leg.slide,
    };
  }
  const ankle = withOffset(
    on
      ? add(landmarkAt(body, on), landmarkFacing(body, on), ANKLE_RADIUS)
      : fromPlace(at),
    leg
  );
  const pole = kneePole(leg, root, ankle, side);
  const turn = footTurn(leg, reach(kind, root.at, ankle, pole).lower.turn, side);
  return { ...tiedTo(on, ankle, body), turn, pole, rock: 0, curl, isLoose: !leg.toes };
}

export function legAngles(leg: LegPose, kind: LimbKind, root: Bone): Angles {
  const angles = writtenAngles(leg);
  const shin = swing(kind, root, angles).lower.turn;
  return {
    ...angles,
    ...relative(shin, footTurn(leg, shin, kind.side)),
    curl: leg.toeBend ?? 0,
  };
}
