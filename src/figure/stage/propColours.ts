/** The props' colours. Each reads on the light stage and the dark, and none is the glow's. */
import type { Tones } from './scenery';

export const TIMBER: Tones = { light: '#DDBE94', dark: '#CDAA7C', darker: '#BF9B6C' };
export const CUPBOARD: Tones = { light: '#C9DACF', dark: '#B7CDC0', darker: '#9DB7A8' };
export const METAL: Tones = { light: '#C4CAD1', dark: '#9AA3AE', darker: '#7E8894' };
export const SHEET: Tones = { light: '#D5D5E8', dark: '#BDBED8', darker: '#AAABC9' };
export const LINEN: Tones = { light: '#FFFCF6', dark: '#EDE5D8', darker: '#CBBFAA' };
export const ROSE: Tones = { light: '#E3B3AA', dark: '#CF978F', darker: '#B87F78' };
export const TOWEL: Tones = { light: '#A9CDE4', dark: '#8AB5D2', darker: '#6A98B8' };
export const LEAF = '#6E9F82';
