/** What she has asked Lissom to go easy on. This is health data: it never leaves the phone. */
import type { DateTime } from './records';

export const CONCERNS = [
  'pregnant',
  'recent_birth',
  'pelvic_pain',
  'bones',
  'knees',
  'hip_replacement',
  'wrists',
  'shoulders',
  'balance',
  'dizziness',
] as const;

export type Concern = (typeof CONCERNS)[number];

export interface Care {
  concerns: Concern[];
  /** When she last gave or confirmed them, "Nothing" included. Null until she has. */
  answeredAt: DateTime | null;
  /** She has put the question away without answering it. */
  dismissed: boolean;
}
