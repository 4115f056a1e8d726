/** Reads the diary's input: one JSON object a line. */
import { z } from 'zod';

import { AREAS, FOCUSES, LENGTHS } from '../../contract/values';
import { CONCERNS } from '../../src/types/care';

const MAX_DAYS = 10_000;

const diaryRequest = z.strictObject({
  focus: z.enum(FOCUSES),
  areas: z.array(z.enum(AREAS)).min(1),
  preferredMinutes: z.literal(LENGTHS),
  noFloor: z.boolean(),
  start: z.iso.date('Expected a day as yyyy-MM-dd'),
  days: z.int().min(1).max(MAX_DAYS),
  premium: z.boolean().nullish(),
  /** An empty list is the answer "Nothing". Without it, she has not answered. */
  care: z.array(z.enum(CONCERNS)).nullish(),
  place: z.enum(['seated', 'standing', 'desk', 'bed']).nullish(),
  effort: z.enum(['easy', 'right', 'much']).nullish(),
});

export type DiaryRequest = z.infer<typeof diaryRequest>;

/** Each refusal names its line and its cause. */
export function readRequests(input: string): {
  requests: DiaryRequest[];
  refusals: string[];
} {
  const requests: DiaryRequest[] = [];
  const refusals: string[] = [];
  input.split('\n').forEach((line, index) => {
    try {
      if (line.trim() !== '') {
        requests.push(diaryRequest.parse(JSON.parse(line.trim())));
      }
    } catch (error) {
      const causes =
        error instanceof z.ZodError
          ? error.issues.map(({ path, message }) =>
              [...path.slice(0, 1), message].join(': ')
            )
          : [`Not JSON: ${(error as Error).message}`];
      refusals.push(...causes.map((cause) => `Line ${index + 1}: ${cause}`));
    }
  });
  return { requests, refusals };
}
