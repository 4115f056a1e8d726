/** What people call the facts that a list shows. Commas part the phrases. */
import type { MovementKind, Place, Position, Prop } from '../../types/movement';
import type { Focus, Minutes } from '../../types/records';

export const FOCUS_WORDS: Record<Focus, string> = {
  ease_stiffness: 'ease stiffness',
  posture: 'posture, improve posture',
  move_freely: 'move more freely',
  unwind: 'unwind, relax',
};

export const LENGTH_WORDS: Record<Minutes, string> = {
  5: '5, five, quick, short, fast, 2 min, 3 min, 7 min, few minutes, no time',
  10: '10, ten',
  15: '15, fifteen, long, longer, quarter of an hour, 20 min, 30 min',
};

export const PLACE_WORDS: Record<Exclude<Place, 'anywhere'>, string> = {
  no_floor:
    'no floor, off the floor, not on the floor, without the floor, can’t get on the floor, can’t get down on the floor, no mat, without a mat, no lying down',
  seated:
    'seated, sitting, sitting down, sat down, chair, chair yoga, armchair, wheelchair, no standing',
  standing: 'standing, no sitting',
  desk: 'desk',
  bed: 'bed',
};

export const POSITION_WORDS: Partial<Record<Position, string>> = {
  kneeling: 'kneeling, all fours, hands and knees, tabletop',
  floor_seated: 'sitting on the floor',
  side_lying: 'lying, laying, lie, side lying',
  front_lying: 'lying, laying, lie, prone, lying on my front',
  back_lying: 'lying, laying, lie, supine, lying on my back',
};

export const KIND_WORDS: Record<MovementKind, string> = {
  stretch: 'stretch, static, holds',
  mobility: 'mobility, dynamic',
  strength: 'strength, strengthen',
  breathing: 'breathing, breath, breathe, breathwork, deep breathing',
};

export const PROP_WORDS: Partial<Record<Prop, string>> = {
  chair: 'chair',
  wall: 'wall',
  worktop: 'worktop, counter, kitchen',
};

export const LABEL_WORDS = {
  whole_body:
    'whole body, full body, total body, all over, head to toe, everything, everywhere',
  upper_body: 'upper body',
  lower_body: 'lower body',
  floor: 'floor, mat, ground, yoga',
  no_props: 'no equipment, without equipment, no props, no chair, no wall, anywhere',
  free: 'free',
  premium: 'premium, locked',
  own: 'yours, mine, own, custom, saved',
} satisfies Record<string, string>;

export type Label = keyof typeof LABEL_WORDS;
