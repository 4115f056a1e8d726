import { freshNativeModules } from '../../../dev/testing/nativeModules';

jest.useFakeTimers();
const aMoment = () => jest.advanceTimersByTimeAsync(500);

function launch(os) {
  const { RNSpeech: engine, RNLocalize: locale } = freshNativeModules(os);
  return {
    engine,
    locale,
    ...require('../speech'),
    said: () => engine.speak.mock.calls.flat(),
  };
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
    speech.speak('Lift your arm', 0.5);
    await aMoment();
    expect(said()).toEqual(['Side reach', 'Lift your arm']);
    expect(engine.configure).toHaveBeenLastCalledWith({
      ducking: true,
      language: 'en-GB',
      voice: 'british',
      rate,
      volume: 0.5,
    });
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
  await aMoment();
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
  for (const call of [engine.getAvailableVoices, engine.speak, engine.stop]) {
    call.mockRejectedValue(new Error('Failed to initialize TTS engine'));
  }
  speech.speak('Side reach');
  expect(speech.available.get()).toBe(true);
  speech.stop();
  await aMoment();
  expect(speech.available.get()).toBe(false);
});

const voice = (language, identifier, quality = 'Default') => ({
  language,
  identifier,
  quality,
});

test.each([
  ['AU', 'com.apple.voice.premium.en-AU.Karen'],
  ['US', 'com.apple.voice.compact.en-US.Samantha'],
  ['DE', 'com.apple.voice.enhanced.en-GB.Kate'],
])('in %s the voice is %s', async (country, identifier) => {
  const { engine, locale, speech } = launch('ios');
  locale.getCountry.mockReturnValue(country);
  engine.getAvailableVoices.mockResolvedValue([
    voice('en-US', 'com.apple.speech.synthesis.voice.Bells'),
    voice('en-US', 'com.apple.eloquence.en-US.Flo'),
    voice('en-US', 'com.apple.voice.compact.en-US.Samantha'),
    voice('en-AU', 'com.apple.voice.enhanced.en-AU.Karen', 'Enhanced'),
    voice('en-AU', 'com.apple.voice.premium.en-AU.Karen'),
    voice('en-GB', 'com.apple.voice.compact.en-GB.Daniel'),
    voice('en-GB', 'com.apple.voice.enhanced.en-GB.Kate', 'Enhanced'),
  ]);
  speech.speak('Side reach');
  await aMoment();
  expect(engine.configure.mock.lastCall[0].voice).toBe(identifier);
});

test('Android with no English voice that works offline says that it cannot speak', async () => {
  const { engine, speech, said } = launch('android');
  engine.getAvailableVoices.mockResolvedValue([voice('en-GB', 'en-gb-x-gba-network')]);
  speech.speak('Side reach');
  await aMoment();
  expect([speech.available.get(), said()]).toEqual([false, []]);
});

test('a voice that fails gives way to the next, and the last to chimes', async () => {
  const { engine, speech, said } = launch('android');
  engine.getAvailableVoices.mockResolvedValue([
    voice('en-US', 'en-us-x-sfg-local'),
    voice('en-GB', 'en-gb-x-gba-local'),
  ]);
  speech.speak('Side reach');
  await aMoment();
  const [fail] = engine.onError.mock.lastCall;
  fail();
  await aMoment();
  expect(engine.configure.mock.calls.map(([{ language }]) => language)).toEqual([
    'en-GB',
    'en-US',
  ]);
  expect([speech.available.get(), said()]).toEqual([true, ['Side reach', 'Side reach']]);
  fail();
  expect(speech.available.get()).toBe(false);
});

test('she gets chimes for as long as an engine takes to start', async () => {
  const { engine, speech } = launch('android');
  engine.getAvailableVoices.mockReturnValue(
    new Promise((ready) => setTimeout(ready, 6000, [voice('en-GB', 'local')]))
  );
  speech.speak('Side reach');
  await jest.advanceTimersByTimeAsync(4000);
  expect(speech.available.get()).toBe(false);
  await jest.advanceTimersByTimeAsync(4000);
  expect(speech.available.get()).toBe(true);
});
