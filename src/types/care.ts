/** What she has asked Lissom to go easy on. This is health data: it never leaves the phone. */
import * as z from 'zod/mini';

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

export const careSchema = z.object({
  concerns: z.array(z.enum(CONCERNS)),
  /** When she last gave or confirmed them, "Nothing" included. Null until she has. */
  answeredAt: z.nullable(z.iso.datetime()),
  /** She has put the question away without answering it. */
  dismissed: z.boolean(),
});

export type Care = z.infer<typeof careSchema>;
