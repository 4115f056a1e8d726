import fc from 'fast-check';

import { scrub } from '../scrub';

const PLACE = { filename: 'app:///main.jsbundle', lineno: 1, colno: 4200, in_app: true };

const eventHolding = (text) => ({
  level: 'error',
  message: text,
  transaction: text,
  user: { email: text },
  tags: { text },
  extra: { [text]: text },
  contexts: { state: { text } },
  request: { url: text, headers: { Authorization: text } },
  breadcrumbs: [{ category: 'navigation', message: text, data: { text } }],
  exception: {
    values: [
      {
        type: text,
        value: text,
        mechanism: { type: 'onerror', handled: false, data: { text } },
        stacktrace: {
          frames: [
            { ...PLACE, filename: `app:///${text}` },
            { ...PLACE, lineno: 7, colno: 30 },
            { ...PLACE, function: text, abs_path: text, vars: { text } },
          ],
        },
      },
    ],
  },
});

const EXAMPLES = [
  'Sore after the night feed',
  'Desk break',
  'her@example.com',
  'Bearer 3q2-7wAb',
  '/Documents/posture/kept/side.jpg',
];

test('a report is the same whatever text the event held', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(scrub(eventHolding(text), ['Finish'])).toEqual({
        level: 'error',
        platform: 'javascript',
        breadcrumbs: [{ category: 'navigation', message: 'Finish' }],
        exception: {
          values: [
            {
              type: 'Error',
              mechanism: { type: 'onerror', handled: false },
              stacktrace: { frames: [PLACE] },
            },
          ],
        },
      });
    }),
    { seed: 1, examples: EXAMPLES.map((text) => [text]) }
  );
});
