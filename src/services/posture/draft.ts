/** A check-in being made: its steps, and what she has given so far. It is never stored. */
import { findDotProblem, flipFrontDots, OUTLINE_LANDMARKS, startingDots } from './dots';
import { measuresOf } from './measures';
import type { Photo } from '../../types/device';
import type {
  Facing,
  Landmark,
  Landmarks,
  Point,
  PostureView,
  Reading,
  Size,
} from '../../types/posture';

type Step =
  | { kind: 'guide' | 'review' }
  | { kind: 'photo' | 'mirror' | 'facing' | 'dots'; view: PostureView };

export const STEPS: Step[] = [
  { kind: 'guide' },
  { kind: 'photo', view: 'front' },
  { kind: 'mirror', view: 'front' },
  { kind: 'dots', view: 'front' },
  { kind: 'photo', view: 'side' },
  { kind: 'facing', view: 'side' },
  { kind: 'dots', view: 'side' },
  { kind: 'review' },
];

/** As she is shown it. The guide is not counted, nor the question that only a library photo gets. */
export const stepNumber = (step: number): number =>
  STEPS.slice(1, step + 1).filter(({ kind }) => kind !== 'mirror').length;

export type PhotoOrigin = 'camera' | 'library';

export interface Draft {
  /** An index into STEPS. */
  step: number;
  photos: Partial<Record<PostureView, Photo>>;
  landmarks: Landmarks;
  facing: Facing | null;
  /** Null for a photo from our own camera, which never mirrors. */
  frontMirrored: boolean | null;
}

export const NEW_DRAFT: Draft = {
  step: 0,
  photos: {},
  landmarks: OUTLINE_LANDMARKS,
  facing: null,
  frontMirrored: null,
};

export type DraftEvent =
  | { type: 'next' | 'back' | 'flip' }
  | { type: 'retake'; view: PostureView }
  | { type: 'photo'; view: PostureView; photo: Photo; origin: PhotoOrigin }
  | { type: 'facing'; facing: Facing }
  | { type: 'move'; dot: Landmark; to: Point };

function isStepDone({ step, photos, landmarks, facing }: Draft): boolean {
  const current = STEPS[step];
  switch (current.kind) {
    case 'guide':
    case 'mirror':
      return true;
    case 'photo':
      return current.view in photos;
    case 'facing':
      return facing !== null;
    case 'dots': {
      const photo = photos[current.view];
      return photo !== undefined && !findDotProblem(current.view, landmarks, photo);
    }
    case 'review':
      return false;
  }
}

function stepBy(draft: Draft, by: 1 | -1): Draft {
  const step = Math.max(draft.step + by, 0);
  const isSkipped = STEPS[step].kind === 'mirror' && draft.frontMirrored === null;
  return { ...draft, step: isSkipped ? step + by : step };
}

const advance = (draft: Draft): Draft => (isStepDone(draft) ? stepBy(draft, 1) : draft);

const photoStep = (view: PostureView): number =>
  STEPS.findIndex((step) => step.kind === 'photo' && step.view === view);

export function updateDraft(draft: Draft, event: DraftEvent): Draft {
  switch (event.type) {
    case 'next':
      return advance(draft);
    case 'back':
      return stepBy(draft, -1);
    // The old photo stays until there is a new one, in case she changes her mind.
    case 'retake':
      return { ...draft, step: photoStep(event.view) };
    case 'photo':
      return advance({
        ...draft,
        step: photoStep(event.view),
        photos: { ...draft.photos, [event.view]: event.photo },
        landmarks: { ...draft.landmarks, ...startingDots(event.view, event.photo) },
        ...(event.view === 'side'
          ? { facing: null }
          : { frontMirrored: event.origin === 'library' ? false : null }),
      });
    case 'flip':
      return draft.photos.front
        ? {
            ...draft,
            frontMirrored: !draft.frontMirrored,
            landmarks: flipFrontDots(draft.landmarks, draft.photos.front),
          }
        : draft;
    case 'facing':
      return advance({ ...draft, facing: event.facing });
    case 'move':
      return { ...draft, landmarks: { ...draft.landmarks, [event.dot]: event.to } };
  }
}

export interface ConfirmedDraft {
  photos: Record<PostureView, Photo>;
  reading: Reading;
}

const sizeOf = ({ width, height }: Photo): Size => ({ width, height });

/** Null until she has confirmed the dots on both photos: nothing else can be saved. */
export function confirmedDraft(draft: Draft): ConfirmedDraft | null {
  const { landmarks, facing } = draft;
  const { front, side } = draft.photos;
  if (STEPS[draft.step].kind !== 'review' || !front || !side || !facing) {
    return null;
  }
  return {
    photos: { front, side },
    reading: {
      photoSizes: { front: sizeOf(front), side: sizeOf(side) },
      landmarks,
      facing,
      frontMirrored: draft.frontMirrored ?? false,
      ...measuresOf(landmarks, facing),
    },
  };
}
