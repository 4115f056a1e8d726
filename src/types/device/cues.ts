/** How the Player reaches her without the screen. None of these calls throws or is awaited. */
import type { Signal } from './system';

export type ChangeKind = 'start' | 'switch' | 'rest' | 'finish';

export interface Speech {
  /** False once the phone is known to have no speech engine. */
  available: Signal<boolean>;
  /** Lowers her music while it speaks. */
  speak(text: string): void;
  stop(): void;
}

export interface Chimes {
  play(kind: ChangeKind): void;
}

export interface Haptics {
  play(kind: ChangeKind): void;
}

export interface ScreenReader {
  on: Signal<boolean>;
  announce(text: string): void;
}
