/**
 * Synthesises the Player's four chimes into assets/sounds: `npx tsx scripts/chimes.ts`.
 * Each has its own contour, so that she can tell them apart with her eyes closed.
 */
import { writeFileSync } from 'node:fs';

import type { ChangeKind } from '../src/types/device';

const SAMPLE_RATE = 22_050;
/** Loud enough over music, well short of a start. */
const PEAK = 0.5;
const ATTACK_SECONDS = 0.012;

/** Phone speakers carry little below 400 Hz. */
const [A4, D5, F_SHARP5, A5, B5, D6] = [440, 587.33, 739.99, 880, 987.77, 1174.66];

interface Chime {
  pitches: number[];
  /** Seconds between two notes. */
  gap: number;
  /** Seconds that a note lasts. */
  ring: number;
}

const CHIMES: Record<ChangeKind, Chime> = {
  start: { pitches: [D5, A5], gap: 0.16, ring: 0.9 },
  switch: { pitches: [B5, F_SHARP5, B5], gap: 0.13, ring: 0.55 },
  rest: { pitches: [A4], gap: 0, ring: 1.3 },
  finish: { pitches: [D5, F_SHARP5, A5, D6], gap: 0.2, ring: 1.5 },
};

/** A soft mallet on a bar: overtones are quiet and die away first. */
const PARTIALS = [
  { ratio: 1, level: 1 },
  { ratio: 2, level: 0.22 },
  { ratio: 4, level: 0.05 },
];

function note(pitch: number, ring: number, seconds: number): number {
  const age = seconds / ring;
  if (age < 0 || age > 1) {
    return 0;
  }
  // Starts and ends at zero, or the speaker would click.
  const envelope = Math.min(1, seconds / ATTACK_SECONDS) * (1 - age);
  return PARTIALS.reduce((sum, { ratio, level }) => {
    const wave = Math.sin(2 * Math.PI * pitch * ratio * seconds);
    return sum + wave * level * envelope * Math.exp(-3.5 * ratio * age);
  }, 0);
}

function render({ pitches, gap, ring }: Chime): Int16Array {
  const length = Math.ceil(((pitches.length - 1) * gap + ring) * SAMPLE_RATE);
  const samples = Array.from({ length }, (_, sample) =>
    pitches.reduce(
      (sum, pitch, index) => sum + note(pitch, ring, sample / SAMPLE_RATE - index * gap),
      0
    )
  );
  const loudest = samples.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  return Int16Array.from(samples, (value) => (value / loudest) * PEAK * 0x7fff);
}

function toWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a frame
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [kind, chime] of Object.entries(CHIMES)) {
  writeFileSync(`assets/sounds/${kind}.wav`, toWav(render(chime)));
}
