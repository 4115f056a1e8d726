/** The app's English texts, one file a subject. */
import { about } from './about';
import { account } from './account';
import { browse } from './browse';
import { builder } from './builder';
import { care } from './care';
import { common } from './common';
import { guide } from './guide';
import { history } from './history';
import { movement } from './movement';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { player } from './player';
import { posture } from './posture';
import { reminders } from './reminders';
import { routine } from './routine';
import { routines } from './routines';
import { settings } from './settings';
import { storage } from './storage';
import { system } from './system';
import { today } from './today';
import { voice } from './voice';

export const en = {
  about,
  account,
  browse,
  builder,
  care,
  common,
  guide,
  history,
  movement,
  onboarding,
  paywall,
  player,
  posture,
  reminders,
  routine,
  routines,
  settings,
  storage,
  system,
  today,
  voice,
};
