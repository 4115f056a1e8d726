/** How the Player reaches her without the screen. None of these calls throws or is awaited. */
import type { Signal } from './system';

export type ChangeKind = 'start' | 'switch' | 'rest' | 'finish';

export interface Speech {
  /** False once the phone is known to have no usable English voice. */
  available: Signal<boolean>;
  /** Lowers her music while it speaks. `volume` is a share of the phone's, from 0 to 1. */
  speak(text: string, volume?: number): void;
  stop(): void;
}

export interface Chimes {
  play(kind: ChangeKind, volume?: number): void;
}

export interface Haptics {
  play(kind: ChangeKind): void;
}

export interface ScreenReader {
  on: Signal<boolean>;
  announce(text: string): void;
}
