/** Picks the form of a scene that a variant shows, and the props that go with it. */
import castArray from 'lodash-es/castArray';

import { BASES } from '../catalog/poses/bases';
import type {
  Base,
  EitherBase,
  Form,
  FormChanges,
  Padding,
  Props,
  Scene,
} from '../types/figure';
import type { Variant } from '../types/movement';
import { RADIANS } from './body/vector';

export interface Showing extends Pick<Variant, 'gentler' | 'place'> {
  /** For a movement whose position is `either`. Standing by default. */
  base?: EitherBase;
}

export interface Setup {
  form: Form;
  base: Base;
  props: Props;
  padding: Padding[];
}

const PADDING_ITEMS = ['cushion', 'pillow', 'foldedTowel', 'rolledTowel'] as const;
const ON_BACK: Form['base'][] = ['backLying', 'backLyingLong'];
const HEAD_ON_PILLOW = { glide: 2.5, bend: 6 };
const NO_FURNITURE = { chair: undefined, seat: undefined, wall: undefined };

function changedForm(full: Form, { steps, camera, ...fields }: FormChanges): Form {
  return {
    ...full,
    ...(fields.base && NO_FURNITURE),
    ...fields,
    camera: { ...full.camera, ...camera },
    steps: Array.isArray(steps)
      ? steps
      : full.steps.map((step, index) => steps?.[index + 2] ?? step),
  };
}

/** A desk or worktop would hide the figure, so the camera crosses to the figure's side of it. */
function onHerSide(camera: Form['camera'], chairTurn = 0): Form['camera'] {
  return Math.cos((camera.turn - chairTurn) * RADIANS) > 0
    ? { ...camera, turn: 180 + 2 * chairTurn - camera.turn }
    : camera;
}

function paddingOf(form: Form, isInBed: boolean): Padding[] {
  const written = PADDING_ITEMS.flatMap((item) =>
    castArray(form[item] ?? []).map((placement) => ({ item, placement }))
  ).filter((one) => !(isInBed && isUnderHead(one)));
  const needsPillow =
    form.base === 'sideLying' || (isInBed && ON_BACK.includes(form.base));
  return needsPillow && !written.some(isUnderHead)
    ? [{ item: 'pillow', placement: 'underHead' }, ...written]
    : written;
}

export const isUnderHead = ({ placement }: Padding): boolean => placement === 'underHead';

/** A cushion or pillow under the knees lifts them whenever the figure kneels. */
function withPaddedKnees({ always }: Form, padding: Padding[]): Form['always'] {
  const isPadded = padding.some(
    ({ item, placement }) => placement === 'underKnees' && item !== 'foldedTowel'
  );
  return isPadded ? { ...always, legs: { ...always?.legs, padded: true } } : always;
}

export const sceneIn = (scene: Scene, place: Showing['place']): Scene =>
  (place === 'bed' && scene.lying) || scene;

export function setupFor(scene: Scene, showing: Showing): Setup {
  const { gentler, place, base: either = 'standing' } = showing;
  const full = sceneIn(scene, place);
  const form = gentler ? changedForm(full, full.gentler) : full;
  const base = BASES[form.base === 'either' ? either : form.base];

  const chair = form.chair ?? (base.chair && (form.seat ?? base.chair));
  const mat = form.mat ?? base.mat;
  const bed = Boolean(mat) && place === 'bed';
  const standsAtChair = chair && !mat && base.pose.hips?.y === 'auto';
  const support = standsAtChair ? (place === 'desk' ? 'desk' : form.support) : undefined;
  const padding = paddingOf(form, bed);
  const liftsHead = ON_BACK.includes(form.base) && padding.some(isUnderHead);
  return {
    form: {
      ...form,
      camera: support ? onHerSide(form.camera, chair?.turn) : form.camera,
      always: withPaddedKnees(form, padding),
    },
    base: liftsHead ? { pose: { ...base.pose, head: HEAD_ON_PILLOW } } : base,
    props: { chair, support, wall: form.wall ?? base.wall, mat, bed },
    padding,
  };
}
