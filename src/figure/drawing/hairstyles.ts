/** Hair is a ball round the skull with a window for the face, and whatever is tied to it. */
import { ball, type Ball } from '../body/bulk';
import { RADIANS, scale, vector, type Vector } from '../body/vector';

export interface Hairstyle {
  radius: number;
  /** Directions from the ball's centre: over the brow to the left, and round the nape. */
  hairline: Vector[];
  /** Fine lines that show the way it is combed. */
  combing: Vector[][];
  /** From the ball's centre. */
  bun?: Ball;
  /** The bun is a cloud of curls. */
  isCurly?: boolean;
  /** The ends of hair that hangs loose over the ears. */
  ends?: Ball[];
  /** Where a ponytail is tied. */
  tie?: Vector;
}

/** Degrees round from the nose towards the left, and up from the level. */
type Bearing = [round: number, up: number];

function direction([round, up]: Bearing): Vector {
  const level = Math.cos(up * RADIANS);
  return vector(
    Math.sin(round * RADIANS) * level,
    Math.sin(up * RADIANS),
    Math.cos(round * RADIANS) * level
  );
}

const line = (...bearings: Bearing[]): Vector[] => bearings.map(direction);
const mirror = (points: Vector[]): Vector[] =>
  points.map(({ x, y, z }) => vector(-x, y, z)).reverse();
const paired = (...lines: Vector[][]): Vector[][] => [...lines, ...lines.map(mirror)];
const tuft = (bearing: Bearing, out: number, radius: number): Ball =>
  ball(scale(direction(bearing), out), radius);

const ROUND_THE_EAR = line([64, 0], [73, -17], [96, -27], [116, -50], [156, -60]);

const OVER_THE_EAR = line([56, -10], [58, -34], [62, -56], [110, -64], [156, -70]);

function hairline(...overTheBrow: Bearing[]): Vector[] {
  return [...mirror(ROUND_THE_EAR), ...line(...overTheBrow), ...ROUND_THE_EAR];
}

export const HAIRSTYLES: Record<
  'topknot' | 'curls' | 'bob' | 'chignon' | 'ponytail',
  Hairstyle
> = {
  topknot: {
    radius: 9.5,
    hairline: hairline(
      [-52, 11],
      [-34, 22],
      [-22, 36],
      [-22, 36],
      [-6, 26],
      [22, 17],
      [50, 10]
    ),
    combing: [
      line([-14, 48], [12, 33], [42, 22], [70, 14]),
      line([-34, 44], [-47, 28], [-68, 18]),
      ...paired(
        line([84, 8], [108, 22], [134, 48]),
        line([128, -24], [148, 0], [162, 36])
      ),
    ],
    bun: tuft([180, 60], 12, 4.7),
  },
  curls: {
    radius: 9.4,
    hairline: hairline([-50, 10], [-36, 26], [-14, 32], [14, 32], [36, 26], [50, 10]),
    combing: paired(
      line([24, 42], [32, 54], [50, 64]),
      line([66, 16], [84, 32], [106, 46])
    ),
    bun: tuft([180, 64], 11.6, 6.6),
    isCurly: true,
  },
  bob: {
    radius: 9.9,
    hairline: [
      ...mirror(OVER_THE_EAR),
      ...line([-46, 8], [-34, 22], [-22, 36], [-22, 36], [-6, 24], [22, 18], [44, 8]),
      ...OVER_THE_EAR,
    ],
    combing: [
      line([-14, 42], [14, 30], [48, 22], [68, -4], [72, -34]),
      line([-16, 56], [34, 54], [76, 34], [94, 0], [98, -36]),
      line([-32, 42], [-54, 24], [-68, -4], [-72, -34]),
      line([-46, 56], [-84, 34], [-98, 0], [-100, -36]),
      ...paired(
        line([120, 56], [128, 16], [128, -34]),
        line([164, 50], [162, 6], [162, -40])
      ),
    ],
    ends: [95, 150, -150, -95].map((round) => tuft([round, -36], 8.3, 3.5)),
  },
  chignon: {
    radius: 9.6,
    hairline: hairline(
      [-52, 10],
      [-36, 22],
      [-24, 38],
      [-24, 38],
      [-6, 27],
      [24, 20],
      [50, 12]
    ),
    combing: [
      line([-16, 46], [10, 36], [46, 26], [84, 14], [128, 18]),
      line([-18, 60], [30, 58], [84, 44], [130, 38]),
      line([-36, 44], [-54, 24], [-88, 14], [-128, 18]),
      ...paired(line([116, -20], [140, -12], [160, 6])),
    ],
    bun: tuft([180, 40], 11.4, 4.4),
  },
  ponytail: {
    radius: 9.4,
    hairline: hairline(
      [-52, 9],
      [-30, 18],
      [-9, 26],
      [0, 36],
      [0, 36],
      [9, 26],
      [30, 18],
      [52, 9]
    ),
    combing: paired(
      line([12, 44], [38, 26], [76, 18], [124, 26]),
      line([116, -20], [144, -2], [164, 24])
    ),
    tie: scale(direction([180, 44]), 9),
  },
};
