/**
 * How a movement's poses are written, and the shapes that are drawn from them. Lengths
 * are centimetres and angles degrees. docs/movements.md explains every field.
 */

/** In the room: x is to the figure's left, y is up from the floor, z is forward. */
export type RoomPoint = readonly [x: number, y: number, z: number];
export type FloorSpot = readonly [x: number, z: number];

export type Way = 'up' | 'down' | 'forward' | 'back' | 'left' | 'right' | 'in' | 'out';
/** A direction in the room. Two ways give the diagonal between them. */
export type Direction = Way | `${Way} ${Way}` | RoomPoint;

// prettier-ignore
export type CentralLandmark =
  | 'crown' | 'forehead' | 'chin' | 'backOfHead' | 'throat' | 'nape'
  | 'chest' | 'belly' | 'upperBack' | 'midBack' | 'lowerBack' | 'tailbone' | 'pelvicFloor';

// prettier-ignore
export type PairedLandmark =
  | 'Temple' | 'Neck' | 'Chest' | 'Blade' | 'Ribs' | 'LowRibs' | 'Waist' | 'LowerBack'
  | 'Hip' | 'HipFront' | 'Buttock' | 'Shoulder' | 'UpperArm' | 'Elbow' | 'Forearm' | 'Hand'
  | 'Thigh' | 'InnerThigh' | 'OuterThigh' | 'Hamstring' | 'Knee' | 'Shin' | 'Calf'
  | 'ShoulderTop' | 'ShoulderFront' | 'ShoulderBack'
  | 'InnerForearm' | 'Wrist' | 'OuterHip' | 'LowCalf'
  | 'Ankle' | 'Heel' | 'Instep' | 'Sole' | 'Toes';

export type Landmark = CentralLandmark | `${'left' | 'right'}${PairedLandmark}`;

/** Positive is forward for `bend`, and to the figure's left for `lean` and `turn`. */
export interface Bend {
  bend?: number;
  lean?: number;
  turn?: number;
}

interface LimbPose {
  /** A free limb: 0 hangs along the figure's body, 90 is square to it, 180 is overhead. */
  raise?: number;
  /** Where it is raised to: 0 the figure's front, 90 its side, 180 behind, below 0 across. */
  toward?: number;
  bend?: number;
  /** Rolls the whole limb outwards. */
  twist?: number;
  /** A placed limb: the palm or the ankle is here. */
  at?: RoomPoint;
  floor?: FloorSpot;
  offset?: RoomPoint;
  /** Glides to a new spot on the floor, where it would otherwise step. */
  slide?: boolean;
}

export interface ArmPose extends LimbPose {
  on?: Landmark | 'chairBack' | 'seat';
  wall?: readonly [along: number, y: number];
  elbow?: Direction;
  palm?: Direction;
  fingers?: Direction;
  /** 0 is a flat hand and 1 a fist. */
  grip?: number;
  /** Both hands meet at their place, with the fingers woven together. */
  interlace?: boolean;
}

export interface LegPose extends LimbPose {
  on?: Landmark;
  /** The knee is on this spot, with the shin behind it. */
  kneel?: FloorSpot;
  tucked?: boolean;
  /** Lifts a kneeling knee on to a cushion. */
  padded?: boolean;
  knee?: Direction;
  /** These three are for a foot on the `floor`. */
  turnOut?: number;
  heelUp?: number;
  toesUp?: number;
  /** Any other foot follows the shin: pointed (flexed below 0) and swayed outwards. */
  point?: number;
  sway?: number;
  /** Given together, these two set the foot in the room instead. */
  toes?: Direction;
  sole?: Direction;
  /** Bends the toes back towards the shin. */
  toeBend?: number;
}

export interface ShoulderPose {
  lift?: number;
  forward?: number;
}

/** What differs from the pose before. Plural fields are written for the left. */
export interface Pose {
  /** `auto` is as high as the figure's planted feet or knees allow. */
  hips?: { x?: number; y?: number | 'auto'; z?: number };
  /** Pins the base of the figure's neck, so that the hips follow the spine. Null lets go. */
  neckAt?: RoomPoint | null;
  pelvis?: Bend;
  waist?: Bend;
  chest?: Bend;
  head?: Bend & { glide?: number };
  /** From 0, empty, to 1, full. */
  breath?: { belly?: number; ribs?: number };
  shoulders?: ShoulderPose;
  leftShoulder?: ShoulderPose;
  rightShoulder?: ShoulderPose;
  arms?: ArmPose;
  leftArm?: ArmPose;
  rightArm?: ArmPose;
  legs?: LegPose;
  leftLeg?: LegPose;
  rightLeg?: LegPose;
}

/** `start` goes back to the starting position. */
export type Waypoint = Pose | 'start';

/** One pose, a path through several, or laps through the four quarters of a circle. */
export type Step = Waypoint | Waypoint[] | { circle: Pose[]; laps?: number };

export interface Props {
  chair?: { at: FloorSpot; turn?: number };
  wall?: { side: 'front' | 'back' | 'left' | 'right'; distance: number };
  mat?: boolean;
  /** Stands in for the chair that the figure holds. */
  support?: 'worktop' | 'desk';
  /** Stands in for the mat. */
  bed?: boolean;
}

/** Where a cushion, pillow or towel lies. It takes one of `under`, `against` and `on`. */
export interface Placement {
  /** On the floor or seat, and thick enough to reach these. */
  under?: Landmark | Landmark[];
  /** Flat against these, where it stays. */
  against?: Landmark | Landmark[];
  /** Flat against this, and moving with it. */
  on?: Landmark;
  /** The written step whose pose it is fitted to. 1 by default. */
  step?: number;
  offset?: RoomPoint;
  /** Slides it up the bone that it lies against. */
  along?: number;
  turn?: number;
  height?: number;
  /** Its width and depth, as a share of the usual. */
  size?: number;
}

// prettier-ignore
export type NamedPlacement =
  | 'underHead' | 'underNeck' | 'underHips' | 'underKnees' | 'underHands'
  | 'betweenKnees' | 'behindBack';

export interface Padding {
  item: 'cushion' | 'pillow' | 'foldedTowel' | 'rolledTowel';
  placement: Placement | NamedPlacement;
}

type Paddings = Partial<
  Record<Padding['item'], Padding['placement'] | Padding['placement'][]>
>;

/** A towel in the figure's hands. */
export interface Strap {
  /** What it loops round. Without this it runs from hand to hand. */
  round?: Landmark;
  /** One hand holds both ends. */
  hand?: 'left' | 'right';
  /** The written steps in which it shows. All by default. */
  steps?: number[];
}

export interface Base extends Props {
  pose: Pose;
}

// prettier-ignore
export type BaseName =
  | 'standing' | 'chair' | 'chairEdge' | 'behindChair' | 'besideChair'
  | 'facingWall' | 'backToWall' | 'besideWall'
  | 'allFours' | 'tallKneeling' | 'lowKneeling' | 'longSitting' | 'crossLegged'
  | 'sideLying' | 'frontLying' | 'backLying' | 'backLyingLong';

/** What a movement whose position is `either` is drawn on. */
export type EitherBase = Extract<BaseName, 'standing' | 'chair'>;
export type GuideId = 'slim' | 'average' | 'full' | 'older' | 'pregnant';
export type Crop = 'whole' | 'lap' | 'upper' | 'neck' | 'legs' | 'feet';

export interface Arrow {
  /** The arrow copies this landmark's path, and stands clear of the figure's body. */
  follow: Landmark;
  /** A straight arrow instead, for an effort that hardly moves. */
  toward?: Direction;
  /** Bends it into an arc of this many degrees, clockwise as the picture is seen. */
  bow?: number;
  length?: number;
  /** The numbers of the written steps that it spans. The key step by default. */
  steps?: number[];
  /** Places it by hand, from the landmark, as the picture is seen. */
  shift?: readonly [right: number, up: number];
}

/** One way of doing a movement, drawn. */
export interface Form extends Omit<Props, 'bed'>, Paddings {
  base: BaseName | 'either';
  /** Moves the chair of an `either` scene, which has none while the figure stands. */
  seat?: Props['chair'];
  strap?: Strap;
  eyesOpen?: boolean;
  /** `turn` 0 sees the figure's front, 90 its left and 180 its back. `tilt` looks down. */
  camera: { turn: number; tilt?: number; crop?: Crop };
  /** Written step 1, as a change to the base. */
  start?: Pose;
  /** Written steps 2 and on: one for each beat. */
  steps: Step[];
  /** Added to the pose that a written step ends in, by its number. 1 is the start. */
  adjust?: Record<number, Pose>;
  /** Added to every pose. */
  always?: Pose;
  /** The share of the way that the figure goes: from the start, or in the steps with these numbers. */
  range?: number | Record<number, number>;
  /** The number of the written step that the still shows. */
  keyStep: number;
  /** How far through that step, from 0 to 1. Its end by default. */
  keyShare?: number;
  glow: Landmark[];
  arrows: Arrow[];
}

/** Each field replaces the full form's, but for these two. */
export interface FormChanges extends Partial<Omit<Form, 'camera' | 'steps'>> {
  camera?: Partial<Form['camera']>;
  /** All of the steps, or just those with these written numbers. */
  steps?: Step[] | Record<number, Step>;
}

export interface Scene extends Form {
  gentler: FormChanges;
  /** Shown in bed, for a movement that is otherwise done upright. */
  lying?: Omit<Scene, 'lying'>;
}

/** An oval gradient. */
export interface Gradient {
  /** The SVG matrix that takes a circle of radius 1 to the oval. */
  matrix: [number, number, number, number, number, number];
  stops: { offset: number; colour: string; opacity: number }[];
}

/** One SVG path. A gradient takes the place of the fill. */
export interface Shape {
  d: string;
  fill: string;
  gradient?: Gradient;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** The edge or corner of the picture that a close-up runs off. */
export type CutEdge = 'top' | 'bottom' | 'left' | 'right' | 'top left' | 'top right';

export interface StillImage {
  source: number;
  cutEdge?: CutEdge;
}
