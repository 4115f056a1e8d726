/** The Player's voice, with react-native-speech. */
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { createSignal } from '../services/signal';
import type { Speech } from '../types/device';

type Engine = typeof import('@mhpdev/react-native-speech').default;

const POLL_MS = 60;

const available = createSignal(true);
let engine: Engine | null = null;
/** Only the newest text waits: an older one is about a moment that has passed. */
let waiting: string | null = null;
let feeding = false;

/** Importing the library starts the phone's speech service, so launch does not. */
function startEngine(): Engine {
  const started: Engine = require('@mhpdev/react-native-speech').default;
  started.configure({
    ducking: true,
    language: i18n.t('system.voiceLanguage'),
    // Each platform's natural pace.
    rate: Platform.OS === 'ios' ? 0.5 : 1,
  });
  return started;
}

/**
 * Hands over one text at a time, to a silent engine. On Android the library's own queue
 * strands a text that arrives while a stopped one is still dying away.
 */
async function feed(): Promise<void> {
  feeding = true;
  try {
    engine ??= startEngine();
    while (waiting) {
      const isSilent = !(await engine.isSpeaking());
      const text: string | null = waiting;
      if (isSilent && text) {
        waiting = null;
        await engine.speak(text);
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
  speak(text) {
    waiting = text;
    if (!feeding) {
      void feed();
    }
  },
  stop() {
    waiting = null;
    engine?.stop().catch(giveUp);
  },
};
