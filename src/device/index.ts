/** The Device of a real phone. */
import { billing } from './billing';
import { chimes } from './chimes';
import { clock } from './clock';
import { ConfirmDialog } from './ConfirmDialog';
import { crashReports } from './crashReports';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { notifications } from './notifications';
import { online } from './online';
import { permissions } from './permissions';
import { photos } from './photos';
import { region } from './region';
import { settings } from './settings';
import { speech } from './speech';
import { storage } from './storage';
import {
  appActive,
  backButton,
  links,
  reducedMotion,
  screenReader,
  textScale,
} from './system';
import { TimePicker } from './TimePicker';
import { tokenStore } from './tokenStore';
import type { Device } from '../types/device';

export const device: Device = {
  clock,
  region,
  appActive,
  online,
  reducedMotion,
  textScale,
  backButton,
  screenReader,
  links,
  storage,
  tokenStore,
  speech,
  chimes,
  haptics,
  keepAwake,
  notifications,
  permissions,
  photos,
  billing,
  crashReports,
  apiUrl: settings.apiUrl,
  TimePicker,
  ConfirmDialog,
};
