/** The picture's own colours. Each reads on both the light and the dark stage. */
import { clamp } from '../body/vector';

export const GLOW = { gold: '#FFD563', onLightSkin: '#FFD045' };
export const SHADOW = '#16221F';
export const ARROW = '#D2713C';
export const MAT = { top: '#B7D3C7', edge: '#94B8AA' };
/** Laid on thinly, so that it darkens the light stage and lightens the dark one. */
export const ROOM = '#B3A184';

const HEX = Array.from({ length: 256 }, (_, level) =>
  level.toString(16).padStart(2, '0')
);

/** A glow mixes the same few colours in every frame, so each is read once. */
const CHANNELS: Record<string, number[]> = {};

function channelsOf(colour: string): number[] {
  CHANNELS[colour] ??= [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16));
  return CHANNELS[colour];
}

/** Both colours are #rrggbb. */
export function mix(from: string, to: string, share: number): string {
  const start = channelsOf(from);
  const end = channelsOf(to);
  let mixed = '#';
  for (let index = 0; index < 3; index++) {
    mixed += HEX[Math.round(start[index] + (end[index] - start[index]) * share)];
  }
  return mixed;
}

/** A pale gold stays clean as it fades into cloth, but light skin needs a deeper one. */
export function goldOn(ground: string): string {
  const [red, green] = channelsOf(ground);
  return mix(GLOW.gold, GLOW.onLightSkin, clamp((red + green - 300) / 130, 0, 1));
}

/** A cloth, skin or hair. */
export interface Material {
  /** From the near side of the figure to the far. */
  tones: string[];
  /** Laid over it thinly, this shades it. */
  wash: string;
  line: string;
}

export const WASH_OPACITY = 0.2;
const TONES = 12;
/** How much of the wash is in the farthest tone. */
const FARTHEST = 0.15;

export function material(
  lit: string,
  wash: string,
  line = mix(lit, wash, 0.37)
): Material {
  return {
    tones: Array.from({ length: TONES + 1 }, (_, tone) =>
      mix(lit, wash, (tone / TONES) * FARTHEST)
    ),
    wash,
    line,
  };
}

/** `shade` runs from 0 to 1. */
export const tone = ({ tones }: Material, shade = 0): string =>
  tones[Math.round(shade * TONES)];
