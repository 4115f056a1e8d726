/** The Player's voice, with react-native-speech. */
import { Platform } from 'react-native';
import { getCountry } from 'react-native-localize';

import { type InstalledVoice, rankedVoices } from '../services/player/voices';
import { createSignal } from '../services/signal';
import type { Speech } from '../types/device';

type Engine = typeof import('@mhpdev/react-native-speech').default;

interface Utterance {
  text: string;
  volume: number;
}

const POLL_MS = 60;
/** Android takes half a minute to report a missing engine. From this long on she gets chimes. */
const SLOW_START_MS = 3000;

const available = createSignal(true);
let engine: Engine | null = null;
/** The one in use first. */
let voices: InstalledVoice[] = [];
/** Only the newest text waits: an older one is about a moment that has passed. */
let waiting: Utterance | null = null;
let handedOver: Utterance | null = null;
let feeding = false;

/** Importing the library starts the phone's speech service, so launch does not. */
async function startEngine(): Promise<Engine> {
  const started: Engine = require('@mhpdev/react-native-speech').default;
  const slow = setTimeout(giveUp, SLOW_START_MS);
  voices = rankedVoices(await started.getAvailableVoices('en'), getCountry());
  clearTimeout(slow);
  available.set(voices.length > 0);
  started.onError(tryNextVoice);
  return started;
}

/** Android lists voices that were never downloaded. Such a voice fails only when it is used. */
function tryNextVoice(): void {
  voices.shift();
  const unsaid = waiting ?? handedOver;
  if (voices.length === 0) {
    giveUp();
  } else if (unsaid) {
    speech.speak(unsaid.text, unsaid.volume);
  }
}

/**
 * Hands over one text at a time, to a silent engine. On Android the library's own queue
 * strands a text that arrives while a stopped one is still dying away.
 */
async function feed(): Promise<void> {
  feeding = true;
  try {
    engine ??= await startEngine();
    while (waiting && voices.length > 0) {
      if (!(await engine.isSpeaking()) && waiting) {
        [handedOver, waiting] = [waiting, null];
        engine.configure({
          ducking: true,
          language: voices[0].language,
          voice: voices[0].identifier,
          // Each platform's natural pace.
          rate: Platform.OS === 'ios' ? 0.5 : 1,
          // Android ignores a volume that is given with the text.
          volume: handedOver.volume,
        });
        await engine.speak(handedOver.text);
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    }
  } catch {
    giveUp();
  }
  feeding = false;
}

function giveUp(): void {
  waiting = null;
  available.set(false);
}

export const speech: Speech = {
  available,
  speak(text, volume = 1) {
    waiting = { text, volume };
    if (!feeding) {
      void feed();
    }
  },
  stop() {
    [handedOver, waiting] = [null, null];
    engine?.stop().catch(giveUp);
  },
};
