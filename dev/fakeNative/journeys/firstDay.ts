/** From a fresh install to a signed-in subscriber with one session and a reminder. */
import { expectSame, expectThat } from './expect';
import { HER, mentionsHerConcern } from './her';
import { type Letter, OUTBOX_PATH } from '../../api/switches';
import { BUILD_SETTINGS } from '../launch';
import { cues } from '../modules/cues';
import { sentToServer } from '../modules/network';
import { display, now, wait } from '../runtime/clock';
import { disk } from '../runtime/host';
import { enter, SETTLING_MS, tap } from '../user/actions';
import { find, findAll, findText } from '../user/screen';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

async function answerOnboarding(): Promise<void> {
  await tap('radio', /^Ease stiffness/);
  await tap('button', 'Next');
  await tap('checkbox', 'Hips');
  await tap('button', 'Next');
  await tap('radio', '5 min');
  await tap('checkbox', HER.concern);
  await tap('button', 'Got it');
  const [, title] = findText(/“.+”/).split(/[“”]/);
  await tap('button', 'See my routine');
  find('heading', title);
}

async function playHandsFree(): Promise<void> {
  await tap('button', 'Start');
  expectThat('the screen is kept on', cues.isScreenKeptOn);
  // Every frame of five minutes would only make the check slow.
  display.framesPerSecond = 2;
  await wait(4 * MINUTE);
  find('button', 'Pause');
  await wait(2 * MINUTE);
  display.framesPerSecond = 60;

  find('heading', 'Nicely done');
  expectThat('the screen may sleep again', !cues.isScreenKeptOn);
  expectThat('the voice led her', new Set(cues.spoken).size >= 10, cues.spoken);
  expectSame('the last haptic is the finish', cues.haptics.at(-1), 'notificationSuccess');
}

async function saveToHistory(): Promise<void> {
  await tap('radio', 'Good, 4 of 5');
  await enter('textbox', /note/i, HER.note);
  await tap('button', 'Save');
  await tap('tab', 'History');
  find('button', /Completed, Good, 4 of 5$/);
  findText('1 day in a row');
}

async function search(): Promise<void> {
  const rows = (): number => findAll('button', /\d+ min/).length;
  await tap('tab', 'Browse');
  await enter('searchbox', 'Search routines', 'xylophone');
  expectSame('a strange word finds nothing', rows(), 0);
  await enter('searchbox', 'Search routines', ' FÉET');
  find('button', /^Just the feet,/);
  await tap('button', 'Clear search');
  expectThat('the list is back', rows() > 3);
}

async function subscribe(): Promise<void> {
  await tap('tab', 'Settings');
  await tap('button', /Premium/);
  await tap('button', /^Subscribe for £39.99/);
  findText(/Premium is unlocked/);
  expectSame('she bought a year', disk.subscriptions, ['app.lissom.premium.yearly']);
}

async function setReminder(): Promise<void> {
  await tap('button', 'Reminders, Off');
  await tap('switch', 'Remind me');
  findText(/^Next reminder: /);
  const [first, second] = Object.values(disk.notifications).sort((a, b) => a - b);
  expectThat(
    'the first comes within a day',
    first > now() && first <= now() + DAY,
    first
  );
  expectSame('the next comes a day later', second - first, DAY);
  await tap('button', 'Back');
}

async function readCodeInHerMail(): Promise<string> {
  const request = new XMLHttpRequest();
  request.open('GET', BUILD_SETTINGS.LISSOM_API_URL + OUTBOX_PATH);
  request.send();
  await wait(SETTLING_MS);
  const [letter]: Letter[] = JSON.parse(request.responseText);
  return letter.code;
}

async function signIn(): Promise<void> {
  expectSame('nothing is sent before she signs in', sentToServer, []);
  await tap('button', /^Sign in,/);
  await enter('textbox', 'Email address', HER.email);
  await tap('button', 'Email me a code');
  await enter('textbox', 'Code', await readCodeInHerMail());
  await tap('button', 'Sign in');
  findText(/^Last synced today/);

  const [token] = Object.values(disk.keychain);
  expectThat('the keychain has her token', token);
  expectThat('no database has it', !JSON.stringify(disk.databases).includes(token));
  expectThat(
    'her session reached the server',
    sentToServer.some(({ body }) => body?.includes(HER.note))
  );
  expectThat('her concern did not', !mentionsHerConcern(sentToServer));
}

export async function firstDay(): Promise<void> {
  await answerOnboarding();
  await playHandsFree();
  await saveToHistory();
  await search();
  await subscribe();
  await setReminder();
  await signIn();
  // By now expo-image has loaded Expo. React Native's fetch is whatwg-fetch, which has this mark.
  expectThat('Expo has left `fetch` alone', 'polyfill' in fetch);
}
