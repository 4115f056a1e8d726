/** The five guides who show the movements: their builds, colours and hair. */
import { material, type Material } from './colour';
import { type Hairstyle, HAIRSTYLES } from './hairstyles';
import type { GuideId } from '../../types/figure';
import { type Build, BUILDS } from '../body/builds';

export interface Guide {
  skin: Material;
  top: Material;
  leggings: Material;
  hair: Material;
  hairstyle: Hairstyle;
  lashes: string;
  lips: string;
  build: Build;
}

export const GUIDES: Record<GuideId, Guide> = {
  average: {
    skin: material('#E4AC86', '#CF916B', '#B97A56'),
    top: material('#35907F', '#2A7A6C', '#226A5D'),
    leggings: material('#566494', '#444F7B', '#39436B'),
    hair: material('#43281F', '#2F1B16', '#6B4535'),
    hairstyle: HAIRSTYLES.topknot,
    lashes: '#3A211A',
    lips: '#C4625A',
    build: BUILDS.average,
  },
  full: {
    skin: material('#A2694A', '#8A553A', '#70412B'),
    top: material('#E2846A', '#CE6F57', '#B65B45'),
    leggings: material('#357478', '#295E62', '#204E52'),
    hair: material('#261A19', '#191111', '#4D3833'),
    hairstyle: HAIRSTYLES.curls,
    lashes: '#221412',
    lips: '#8C3A3C',
    build: BUILDS.full,
  },
  older: {
    skin: material('#F2C6AA', '#E0AB8D', '#C98F72'),
    top: material('#A05F86', '#8A4D72', '#743F5F'),
    leggings: material('#64788C', '#506275', '#435364'),
    hair: material('#C6C3C4', '#A9A5A9', '#989499'),
    hairstyle: HAIRSTYLES.silver,
    lashes: '#5C4741',
    lips: '#CE7270',
    build: BUILDS.older,
  },
  slim: {
    skin: material('#EEBF98', '#DBA57C', '#C48B63'),
    top: material('#5E8FBF', '#4C7AA8', '#3F6892'),
    leggings: material('#7D5873', '#66455E', '#55384E'),
    hair: material('#25212A', '#18151C', '#4E4857'),
    hairstyle: HAIRSTYLES.ponytail,
    lashes: '#2A2026',
    lips: '#CF6B62',
    build: BUILDS.slim,
  },
  pregnant: {
    skin: material('#C98F66', '#B27751', '#98603F'),
    top: material('#8E7CC3', '#7967AE', '#655496'),
    leggings: material('#4F6272', '#3F505F', '#344350'),
    hair: material('#33211C', '#231613', '#5C4034'),
    hairstyle: HAIRSTYLES.silver,
    lashes: '#2A1A16',
    lips: '#AD5450',
    build: BUILDS.pregnant,
  },
};
