/** Journeys that are timed. Each tap is her first of its kind since launch, which is its slowest. */
import { wait } from '../runtime/clock';
import { enter, focus, tap } from '../user/actions';
import { find } from '../user/screen';
import { timed, times } from '../user/stopwatch';

const READING_MS = 2000;
const PLAYING_SECONDS = 20;
/** The figure is drawn at most this often. */
const FRAMES_PER_SECOND = 30;

async function time(name: string, act: () => Promise<number>): Promise<void> {
  await wait(READING_MS);
  times[name] = await act();
}

export async function skipOnboarding(): Promise<void> {
  await tap('button', 'Skip');
}

export async function everydayTaps(): Promise<void> {
  find('button', 'Start');
  await time('Opening Browse', () => tap('tab', 'Browse'));
  await time('Opening the keyboard', () => focus('searchbox', /^Search/));
  await time('The first keystroke', () => enter('searchbox', /^Search/, 'h'));
  await time('A later keystroke', () => enter('searchbox', /^Search/, 'he'));
  await enter('searchbox', /^Search/, '');
  await time('An area filter', () => tap('checkbox', 'Hips'));
  await time('Opening History', () => tap('tab', 'History'));
  await time('Opening Settings', () => tap('tab', 'Settings'));
  await tap('tab', 'Today');
  await time('Start', () => tap('button', 'Start'));
  await tap('button', 'Start now');
  const playing = await timed(() => wait(PLAYING_SECONDS * 1000));
  times['A frame of the Player'] = playing / (PLAYING_SECONDS * FRAMES_PER_SECOND);
  await time('Pause', () => tap('button', 'Pause'));
  find('button', 'Resume');
}

export async function tapsThatReadHistory(): Promise<void> {
  await time('Opening History', () => tap('tab', 'History'));
  await tap('tab', 'Settings');
  await tap('button', /^Change focus/);
  await tap('button', 'Next');
  await tap('button', 'Next');
  await time('A new length, with its suggestion', () => tap('radio', '5 min'));
}
