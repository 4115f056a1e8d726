import { freshNativeModules } from '../../../dev/testing/nativeModules';

jest.useFakeTimers();
const aMoment = () => jest.advanceTimersByTimeAsync(500);

function launch(os) {
  const engine = freshNativeModules(os).RNSpeech;
  return { engine, ...require('../speech'), said: () => engine.speak.mock.calls.flat() };
}

test('the engine is not started until there is something to say', () => {
  const { engine, speech } = launch();
  speech.stop();
  expect(engine.getConstants).not.toHaveBeenCalled();
});

test.each([
  ['ios', 0.5],
  ['android', 1],
])(
  '%s speaks English in order, at its natural pace, over lowered music',
  async (os, rate) => {
    const { engine, speech, said } = launch(os);
    speech.speak('Side reach');
    await aMoment();
    speech.speak('Lift your arm');
    await aMoment();
    expect(said()).toEqual(['Side reach', 'Lift your arm']);
    expect(engine.configure.mock.calls).toEqual([
      [{ ducking: true, language: 'en-GB', rate }],
    ]);
  }
);

test('an engine that is slow to start says only the newest text', async () => {
  const { engine, speech, said } = launch('android');
  engine.isSpeaking.mockReturnValueOnce(
    new Promise((ready) => setTimeout(ready, 700, false))
  );
  speech.speak('Get ready');
  await aMoment();
  speech.speak('Side reach');
  await aMoment();
  expect(said()).toEqual(['Side reach']);
});

test('after a stop, only the new text is said, once the old one has died away', async () => {
  const { engine, speech, said } = launch('android');
  engine.isSpeaking.mockResolvedValue(true);
  speech.speak('Halfway');
  speech.stop();
  speech.speak('Next, bridge');
  await aMoment();
  expect(engine.stop).toHaveBeenCalled();
  expect(said()).toEqual([]);

  engine.isSpeaking.mockResolvedValue(false);
  await aMoment();
  expect(said()).toEqual(['Next, bridge']);
});

test('a phone with no engine says so, and nothing throws', async () => {
  const { engine, speech } = launch('android');
  for (const call of [engine.isSpeaking, engine.speak, engine.stop]) {
    call.mockRejectedValue(new Error('Failed to initialize TTS engine'));
  }
  speech.speak('Side reach');
  expect(speech.available.get()).toBe(true);
  speech.stop();
  await aMoment();
  expect(speech.available.get()).toBe(false);
});
