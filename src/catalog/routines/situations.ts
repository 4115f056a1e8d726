/** What a routine can be for. */

/** Aims that hold on any day. Every other situation is a time, an activity or a state of health. */
export const EVERYDAY_AIMS = [
  'stiffness',
  'slouching',
  'flexibility',
  'stress',
  'strength',
] as const;

/** The groups that Browse leads with. */
export const SITUATION_GROUPS = {
  work: ['desk', 'phone', 'hands', 'long_sit'],
  morningAndNight: ['morning', 'cricked_neck', 'sleep'],
  longDay: ['on_feet', 'high_heels', 'carrying', 'chores', 'travel', 'driving', 'tired'],
  womensHealth: [
    'period',
    'pregnancy',
    'after_birth',
    'feeding',
    'pelvic_floor',
    'menopause',
  ],
  strength: ['strength', 'bones', 'balance', 'knees', 'hip_replacement'],
  exercise: [
    'warm_up',
    'cool_down',
    'walking',
    'running',
    'cycling',
    'swimming',
    'dancing',
    'racket',
    'gym',
  ],
} as const;

export type SituationGroup = keyof typeof SITUATION_GROUPS;

export type Situation =
  | (typeof EVERYDAY_AIMS)[number]
  | (typeof SITUATION_GROUPS)[SituationGroup][number]
  | 'beginner'
  | 'later_life'
  | 'headache'
  | 'sore_shoulder';
