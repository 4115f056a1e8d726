/** The picture's own colours. Each reads on both the light and the dark stage. */

export const GLOW = { heart: '#FFD666', rim: '#F9AE4E' };
export const ARROW = '#D2713C';
export const WOOD = { light: '#DDBE94', dark: '#BF9B6C' };
export const MAT = { top: '#B7D3C7', edge: '#94B8AA' };
/** Laid on thinly, so that it darkens the light stage and lightens the dark one. */
export const ROOM = '#B3A184';

/** Both colours are #rrggbb. */
export function mix(from: string, to: string, share: number): string {
  let mixed = '#';
  for (let index = 1; index < 7; index += 2) {
    const start = parseInt(from.slice(index, index + 2), 16);
    const end = parseInt(to.slice(index, index + 2), 16);
    const channel = Math.round(start + (end - start) * share);
    mixed += (channel < 16 ? '0' : '') + channel.toString(16);
  }
  return mixed;
}

/** A cloth or skin: its tones from lit to shaded, and the fine line that edges it. */
export interface Material {
  tones: string[];
  line: string;
}

const TONES = 12;

export function material(lit: string, shaded: string, line: string): Material {
  return {
    tones: Array.from({ length: TONES + 1 }, (_, tone) => mix(lit, shaded, tone / TONES)),
    line,
  };
}

/** `shade` runs from 0 to 1. */
export const tone = ({ tones }: Material, shade = 0): string =>
  tones[Math.round(shade * TONES)];
