/** The five guides who show the movements: their builds, colours and hair. */
import { material, type Material } from './colour';
import { type Hairstyle, HAIRSTYLES } from './hairstyles';
import type { GuideId } from '../../types/figure';
import { type Build, BUILDS } from '../body/builds';

export interface Guide {
  skin: Material;
  top: Material;
  sleeves: 'short' | 'elbow';
  leggings: Material;
  hair: Material;
  hairstyle: Hairstyle;
  hasLaughLines?: boolean;
  lashes: string;
  lips: string;
  build: Build;
}

export const GUIDES: Record<GuideId, Guide> = {
  slim: {
    build: BUILDS.slim,
    skin: material('#F0C29D', '#74263A'),
    top: material('#6497C8', '#1F2F5C'),
    sleeves: 'short',
    leggings: material('#7F5A76', '#24101F'),
    hair: material('#2B2630', '#000000', '#4E4857'),
    hairstyle: HAIRSTYLES.ponytail,
    lashes: '#2A2026',
    lips: '#CF6B62',
  },
  average: {
    build: BUILDS.average,
    skin: material('#E4AC86', '#58202E'),
    top: material('#3A9886', '#0F3438'),
    sleeves: 'short',
    leggings: material('#5A689A', '#1B122B'),
    hair: material('#4A2C21', '#000000', '#74503D'),
    hairstyle: HAIRSTYLES.topknot,
    lashes: '#3A211A',
    lips: '#C4625A',
  },
  full: {
    build: BUILDS.full,
    skin: material('#A56C4B', '#451616'),
    top: material('#E8896D', '#6B2226'),
    sleeves: 'short',
    leggings: material('#37787C', '#121820'),
    hair: material('#2A1D1B', '#000000', '#4D3833'),
    hairstyle: HAIRSTYLES.curls,
    lashes: '#221412',
    lips: '#8C3A3C',
  },
  older: {
    build: BUILDS.older,
    skin: material('#F2C6AA', '#6E2E34'),
    top: material('#B06A93', '#3F1636'),
    sleeves: 'elbow',
    leggings: material('#677C91', '#1D1826'),
    hair: material('#B9B6BD', '#55505A', '#E4E2E6'),
    hairstyle: HAIRSTYLES.bob,
    hasLaughLines: true,
    lashes: '#5C4741',
    lips: '#C96F70',
  },
  pregnant: {
    build: BUILDS.pregnant,
    skin: material('#CD9369', '#521E28'),
    top: material('#9C8ACF', '#2F2160'),
    sleeves: 'short',
    leggings: material('#56697B', '#161320'),
    hair: material('#38241E', '#000000', '#604437'),
    hairstyle: HAIRSTYLES.chignon,
    lashes: '#2A1A16',
    lips: '#AD5450',
  },
};
