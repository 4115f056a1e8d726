/**
 * A fake of a phone's native side. It runs just before a release bundle, in the same engine. Then
 * it opens the app, takes one journey through it, and prints the outcome.
 */
import { installNativeSide } from './install';
import { JOURNEYS } from './journeys';
import type { Outcome } from './launch';
import { crashReports } from './modules/network';
import { callJavaScript } from './runtime/callableModules';
import { wait } from './runtime/clock';
import { faults, noteFault } from './runtime/faults';
import { disk, launch, microtasksDone, print } from './runtime/host';
import { settle } from './user/actions';
import { timed, times } from './user/stopwatch';
import { name } from '../../app.json';

/** Longer than the app takes to save, and than Hermes takes to call a rejection unhandled. */
const CLOSING_MS = 5000;

async function openApp(): Promise<number> {
  // The bundle runs meanwhile.
  const loading = await timed(microtasksDone);
  callJavaScript('AppRegistry', 'runApplication', name, { rootTag: 1, fabric: true });
  return loading + (await settle());
}

async function takeJourney(): Promise<void> {
  times.Launch = await openApp();
  await JOURNEYS[launch.journey]();
  await wait(CLOSING_MS);
}

function printOutcome(): void {
  // An unhandled rejection, and an error that the app catches and reports, show only here.
  faults.push(...crashReports.map((report) => `Reported as a crash: ${report}`));
  print(JSON.stringify({ faults, disk, times } satisfies Outcome));
}

installNativeSide();
void takeJourney().catch(noteFault).then(printOutcome);
