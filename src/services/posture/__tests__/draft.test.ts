import { confirmedDraft, NEW_DRAFT, STEPS, updateDraft } from '../draft';

const photo = (view, uri = view) => ({
  type: 'photo',
  view,
  origin: 'camera',
  photo: { uri, width: 300, height: 400 },
});
const move = (dot, x, y) => ({ type: 'move', dot, to: { x, y } });
const NEXT = { type: 'next' };
const WHOLE = [
  NEXT,
  photo('front'),
  NEXT,
  photo('side'),
  { type: 'facing', facing: 'left' },
  move('shoulder', 150, 100),
  move('ear', 100, 50),
  NEXT,
];
const after = (events) => events.reduce(updateDraft, NEW_DRAFT);

test('there is nothing to save until both photos are confirmed', () => {
  WHOLE.forEach((_, count) => {
    expect(confirmedDraft(after(WHOLE.slice(0, count)))).toBeNull();
  });
  expect(confirmedDraft(after(WHOLE)).reading).toMatchObject({ headForwardDeg: 45 });
});

test('a photo cannot be skipped', () => {
  expect(STEPS[after([NEXT, NEXT, NEXT]).step]).toEqual({ kind: 'photo', view: 'front' });
});

test('two dots on one spot cannot be confirmed', () => {
  const draft = after([
    NEXT,
    photo('front'),
    move('leftHip', 5, 5),
    move('rightHip', 5, 5),
  ]);
  expect(updateDraft(draft, NEXT)).toBe(draft);
});

test('a new side photo asks for her facing and its dots again', () => {
  const draft = after([
    ...WHOLE,
    { type: 'retake', view: 'side' },
    photo('side', 'new'),
    NEXT,
  ]);
  expect(STEPS[draft.step].kind).toBe('facing');
  expect(draft.landmarks.ear).toEqual(NEW_DRAFT.landmarks.ear);
});

test('a new front photo keeps her work on the side photo', () => {
  const retaken = [{ type: 'retake', view: 'front' }, photo('front', 'new')];
  expect(
    confirmedDraft(after([...WHOLE, ...retaken, NEXT, NEXT, NEXT, NEXT]))
  ).toMatchObject({
    photos: { front: { uri: 'new' }, side: { uri: 'side' } },
    reading: { headForwardDeg: 45 },
  });
});

describe('a front photo from her library', () => {
  const CHOSEN = [NEXT, { ...photo('front'), origin: 'library' }];
  const BACK = { type: 'back' };
  const kindAfter = (events) => STEPS[after(events).step].kind;

  test('is asked about, while one from the camera is not', () => {
    expect(kindAfter(CHOSEN)).toBe('mirror');
    expect(kindAfter([NEXT, photo('front')])).toBe('dots');
    expect(kindAfter([NEXT, photo('front'), BACK])).toBe('photo');
  });

  test('swaps the higher side when flipped, and a new photo starts unflipped', () => {
    const marked = [...CHOSEN, NEXT, move('leftShoulder', 190, 90), BACK];
    const readingAfter = (...events) =>
      confirmedDraft(after([...marked, ...events, NEXT, ...WHOLE.slice(2)])).reading;
    const flipped = readingAfter({ type: 'flip' });
    expect(readingAfter().shoulderTiltDeg).toBeGreaterThan(5);
    expect(flipped.shoulderTiltDeg).toBeCloseTo(-readingAfter().shoulderTiltDeg);
    expect(flipped.frontMirrored).toBe(true);
    expect(readingAfter({ type: 'flip' }, CHOSEN[1]).frontMirrored).toBe(false);
  });
});
