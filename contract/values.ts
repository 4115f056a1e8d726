/** The choices and limits that the app and the server agree on. Free of zod, so cheap to load. */

export const FOCUSES = ['ease_stiffness', 'posture', 'move_freely', 'unwind'] as const;

/** Head to toe: areas next to each other in this list are neighbours on the body. */
export const AREAS = [
  'neck',
  'shoulders',
  'upper_back',
  'lower_back',
  'hips',
  'legs',
  'feet',
] as const;

export const LENGTHS = [5, 10, 15] as const;

/** Where she stretches. The last four refine `no_floor`. */
export const PLACES = [
  'anywhere',
  'no_floor',
  'seated',
  'standing',
  'desk',
  'bed',
] as const;

export const SIDES = ['both', 'left', 'right'] as const;

export const TARGET_LIMITS = {
  seconds: { min: 10, max: 120, step: 5 },
  reps: { min: 1, max: 30, step: 1 },
} as const;

export const MAX_ROUTINE_ITEMS = 20;

/** In characters as she sees them: see `visibleLength`. */
export const MAX_TITLE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 280;
